import { billMessages } from '~/entity/bill';
import type { BillType } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { SelectChip } from '~/shared/ui';

import { messages } from '../../locales';

interface BillTypeChipProps {
  value: BillType | null;
  onChange: (billType: BillType | null) => void;
}

export function BillTypeChip(props: BillTypeChipProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  return (
    <SelectChip<BillType | null>
      {...props}
      title={t('billType')}
      options={[
        { value: null, label: t('allTypes') },
        { value: 'GST', label: translateBill('GST') },
        { value: 'NON_GST', label: translateBill('NON_GST') },
      ]}
    />
  );
}
