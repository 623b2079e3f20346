import { router } from 'expo-router';

import { getBillPath, type BillKey } from '~/entity/bill';
import type { BatchMovement } from '~/entity/product';
import type { Unit } from '~/shared/api';
import { useFormatter, useTranslation, type TranslatorOf } from '~/shared/i18n';
import { formatQuantity, joinDetails } from '~/shared/lib';
import { IconTile, ListRow, Text, useToday, type IconName, type Tone } from '~/shared/ui';

import type { MovementItem } from '../../api/readMovementHistory';
import { messages } from '../../locales';

interface MovementDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  details: (string | null | undefined)[];
  billKey?: BillKey;
}

function describeMovement(
  record: BatchMovement['record'],
  t: TranslatorOf<typeof messages>
): MovementDescription {
  switch (record.type) {
    case 'bill':
      return {
        icon: 'receipt-outline',
        tone: 'info',
        title: t('bill', { number: record.number }),
        details: [record.buyer?.name],
        billKey: record,
      };
    case 'salesReturn':
      return {
        icon: 'return-down-back-outline',
        tone: 'warning',
        title: t('salesReturn', { number: record.number }),
        details: [],
        billKey: { id: record.billId, date: record.billDate },
      };
    case 'stockMovement':
      return {
        icon: record.reason === 'receipt' ? 'arrow-down-outline' : 'swap-vertical-outline',
        tone: record.reason === 'receipt' ? 'primary' : 'secondary',
        title: t(record.reason),
        details: [record.supplier, record.invoiceNumber, record.note],
      };
  }
}

export function MovementRow({ item, unit }: { item: MovementItem; unit: Unit }) {
  const t = useTranslation(messages);
  const { formatRelativeDate, formatQuantityWithUnit } = useFormatter();
  const today = useToday();
  const { record, quantityMilli, balanceMilli } = item;
  const { icon, tone, title, details, billKey } = describeMovement(record, t);
  const isIncrease = quantityMilli > 0;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} shape="circle" />}
      title={title}
      subtitle={joinDetails([formatRelativeDate(record.date, today), ...details])}
      value={
        <Text variant="bodyStrong" color={isIncrease ? 'primary' : 'foreground'}>
          {`${isIncrease ? '+' : '−'} ${formatQuantityWithUnit(Math.abs(quantityMilli), unit)}`}
        </Text>
      }
      valueCaption={t('balance', { quantity: formatQuantity(balanceMilli) })}
      onPress={billKey && (() => router.navigate(getBillPath(billKey)))}
    />
  );
}
