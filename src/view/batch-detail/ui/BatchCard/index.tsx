import { View } from 'react-native';

import { batchMessages, ExpiryBadge, getBatchStock } from '~/entity/product';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Card, Divider, Notice, Text, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import type { BatchProps } from '../../model/BatchProps';

export function BatchCard({ product, batch }: BatchProps) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const { formatDate, formatQuantityWithUnit } = useFormatter();
  const store = useShopStore();
  const stockMilli = getBatchStock(store, batch.id);
  const { expiryDate, mrpPaise, costPaise } = batch;
  return (
    <>
      <Card testID="batch-card" className="gap-2">
        <View>
          <Text variant="caption" color="secondary">
            {product.name}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="title" color={stockMilli < 0 ? 'danger' : 'foreground'}>
              {formatQuantityWithUnit(stockMilli, product.unit)}
            </Text>
            <ExpiryBadge expiryDate={expiryDate} />
          </View>
        </View>
        <Divider />
        <View>
          <ValueRow
            label={translateBatch('expiry')}
            value={expiryDate ? formatDate(expiryDate) : translateBatch('none')}
          />
          {mrpPaise !== null && (
            <ValueRow label={translateBatch('mrp')} value={formatMoney(mrpPaise)} />
          )}
          {store.isOwner && costPaise !== null && (
            <ValueRow label={translateBatch('cost')} value={formatMoney(costPaise)} />
          )}
        </View>
      </Card>
      {stockMilli < 0 && <Notice tone="danger" message={t('negativeStock')} />}
    </>
  );
}
