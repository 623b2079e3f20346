import { View } from 'react-native';

import type { BatchStock, ProductStock } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { EmptyState, MoreDetails, SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';
import { BatchRow } from './BatchRow';

export function BatchList({ stock: { product, batches } }: { stock: ProductStock }) {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const stockedBatches = batches.filter(({ stockMilli }) => stockMilli !== 0);
  const soldOutBatches = batches.filter(({ stockMilli }) => stockMilli === 0).reverse();

  function renderBatch(batchStock: BatchStock) {
    return <BatchRow key={batchStock.batch.id} {...batchStock} unit={product.unit} />;
  }

  return (
    <View>
      {stockedBatches.length > 0 ? (
        <SectionHeader size="large" title={t('batches')} />
      ) : (
        <EmptyState
          isCompact
          icon="file-tray-outline"
          tone="secondary"
          title={t('noStockTitle')}
          message={t(isOwner ? 'noStockMessage' : 'staffNoStockMessage')}
        />
      )}
      {stockedBatches.map(renderBatch)}
      {soldOutBatches.length > 0 && (
        <MoreDetails label={t('soldOutBatches', { count: soldOutBatches.length })}>
          {soldOutBatches.map(renderBatch)}
        </MoreDetails>
      )}
    </View>
  );
}
