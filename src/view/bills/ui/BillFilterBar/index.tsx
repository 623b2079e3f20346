import { billMessages, type BillStatus } from '~/entity/bill';
import { BillTypeChip, type BillFilter } from '~/entity/bill-search';
import { useTranslation } from '~/shared/i18n';
import { ChipRow, DateRangeFilter, SearchField, SelectChip } from '~/shared/ui';

import { messages } from '../../locales';

const STATUSES = ['unpaid', 'partial', 'paid', 'cancelled'] as const;

interface BillFilterBarProps {
  filter: BillFilter;
  onChange: (changes: Partial<BillFilter>) => void;
}

export function BillFilterBar({ filter, onChange }: BillFilterBarProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  return (
    <>
      <SearchField
        value={filter.query}
        onChangeText={(query) => onChange({ query })}
        placeholder={t('search')}
      />
      <ChipRow>
        <DateRangeFilter
          value={filter.range}
          onChange={(range) => onChange({ range })}
          onClear={() => onChange({ range: null })}
        />
        <SelectChip<BillStatus | null>
          title={t('status')}
          options={[
            { value: null, label: t('anyStatus') },
            ...STATUSES.map((status) => ({ value: status, label: translateBill(status) })),
          ]}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
        <BillTypeChip value={filter.billType} onChange={(billType) => onChange({ billType })} />
      </ChipRow>
    </>
  );
}
