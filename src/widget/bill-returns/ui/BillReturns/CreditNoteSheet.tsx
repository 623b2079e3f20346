import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { ListRow, Sheet, ValueRow } from '~/shared/ui';
import { CreditNoteActions } from '~/widget/bill-actions';

import { messages } from '../../locales';

interface CreditNoteSheetProps {
  bill: BillRecord;
  salesReturn: SalesReturnRecord;
  onClose: () => void;
}

export function CreditNoteSheet({ bill, salesReturn, onClose }: CreditNoteSheetProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const translateCommon = useTranslation(commonMessages);
  const { formatDate, formatQuantityWithUnit } = useFormatter();
  const { number, date, lines, roundOffPaise, totalPaise } = salesReturn;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('creditNote', { number })}
      subtitle={formatDate(date)}
      footer={<CreditNoteActions bill={bill} salesReturn={salesReturn} />}>
      <View>
        {lines.map(({ lineIndex, quantityMilli, amountPaise }) => {
          const billLine = bill.lines[lineIndex];
          return (
            billLine && (
              <ListRow
                key={lineIndex}
                title={billLine.name}
                subtitle={formatQuantityWithUnit(quantityMilli, billLine.unit)}
                value={formatMoney(amountPaise)}
              />
            )
          );
        })}
      </View>
      {roundOffPaise !== 0 && (
        <ValueRow label={translateBill('roundOff')} value={formatMoney(roundOffPaise)} />
      )}
      <ValueRow isTotal label={translateCommon('total')} value={formatMoney(totalPaise)} />
    </Sheet>
  );
}
