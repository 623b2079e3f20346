import { View } from 'react-native';

import {
  batchMessages,
  CategoryIcon,
  formatPriceLabel,
  ProductBadges,
  type ProductStock,
} from '~/entity/product';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { Card, Text } from '~/shared/ui';

import { messages } from '../../locales';

export function StockCard({ stock }: { stock: ProductStock }) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const language = useLanguage();
  const { formatQuantityWithUnit } = useFormatter();
  const { product, stockMilli, expiredMilli, status } = stock;
  return (
    <Card testID="stock-card" className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {translateBatch('inStock')}
          </Text>
          <Text variant="title" color={status.lowStock ? 'danger' : 'foreground'}>
            {formatQuantityWithUnit(stockMilli, product.unit)}
          </Text>
          <Text color="secondary">{formatPriceLabel(product, language)}</Text>
        </View>
        <CategoryIcon categoryId={product.categoryId} size={56} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ProductBadges stock={stock} />
      </View>
      {status.expired && (
        <Text variant="caption" color="secondary">
          {t('expiredExcluded', { quantity: formatQuantityWithUnit(expiredMilli, product.unit) })}
        </Text>
      )}
    </Card>
  );
}
