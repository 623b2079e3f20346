import { reportMessages, type DuesFilter, type VillageDues } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { ChipRow, SelectChip } from '~/shared/ui';

import { messages } from '../../locales';

interface DuesFiltersProps {
  villages: readonly VillageDues[];
  filter: DuesFilter;
  onChange: (filter: DuesFilter) => void;
}

export function DuesFilters({ villages, filter, onChange }: DuesFiltersProps) {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const villageOptions = villages.map(({ key, name, customerCount: count, duePaise }) => ({
    value: key,
    label: name || t('noVillage'),
    description: `${formatMoney(duePaise)} · ${translateReport('customerCount', { count })}`,
  }));
  return (
    <ChipRow>
      <SelectChip<string | null>
        title={translateReport('village')}
        options={[{ value: null, label: t('allVillages') }, ...villageOptions]}
        value={filter.villageKey}
        onChange={(villageKey) => onChange({ ...filter, villageKey })}
      />
      <SelectChip<DuesFilter['sortOrder']>
        title={t('sortBy')}
        icon="swap-vertical"
        options={[
          { value: 'amount', label: t('byAmount') },
          { value: 'age', label: t('byAge') },
        ]}
        value={filter.sortOrder}
        onChange={(sortOrder) => onChange({ ...filter, sortOrder })}
      />
    </ChipRow>
  );
}
