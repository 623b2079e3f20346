import { router } from 'expo-router';
import { View } from 'react-native';

import { getBillPath } from '~/entity/bill';
import { reportMessages, type SaleDocument } from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Badge, Pressable, Text } from '~/shared/ui';

/** A bill or a credit note with its goods. Opens the bill. */
export function PurchaseRow({ saleDocument }: { saleDocument: SaleDocument }) {
  const t = useTranslation(reportMessages);
  const formatter = useFormatter();
  const { record, bill, lines, totalPaise } = saleDocument;
  return (
    <Pressable
      pressedScale={0.99}
      onPress={() => router.navigate(getBillPath(bill))}
      className="gap-1 border-b border-border py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong">{formatter.formatDate(record.date)}</Text>
          <Text variant="caption" color="secondary">
            {record.number}
          </Text>
          {record.type === 'salesReturn' && <Badge tone="warning" label={t('goodsReturned')} />}
        </View>
        <Amount paise={totalPaise} />
      </View>
      {lines.map(({ name, quantityMilli, unit, amountPaise }, index) => (
        <View key={index} className="flex-row gap-3">
          <Text variant="caption" className="flex-1">
            {name} · {formatter.formatQuantityWithUnit(Math.abs(quantityMilli), unit)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatMoney(amountPaise)}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}
