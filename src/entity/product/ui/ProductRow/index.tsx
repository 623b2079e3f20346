import { View } from 'react-native';

import { useFormatter, useLanguage } from '~/shared/i18n';
import { ListRow } from '~/shared/ui';

import { formatPriceLabel } from '../../model/formatProduct';
import type { ProductStock } from '../../model/ProductStock';
import { CategoryIcon } from '../CategoryIcon';
import { ProductBadges } from '../ProductBadges';

interface ProductRowProps {
  stock: ProductStock;
  onPress: () => void;
}

export function ProductRow({ stock, onPress }: ProductRowProps) {
  const language = useLanguage();
  const { formatQuantityWithUnit } = useFormatter();
  const { product, stockMilli } = stock;
  return (
    <ListRow
      leading={<CategoryIcon categoryId={product.categoryId} />}
      title={product.name}
      subtitle={formatPriceLabel(product, language)}
      value={formatQuantityWithUnit(stockMilli, product.unit)}
      valueCaption={
        <View className="items-end gap-1">
          <ProductBadges stock={stock} />
        </View>
      }
      onPress={onPress}
    />
  );
}
