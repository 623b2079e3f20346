import { useLocalSearchParams } from 'expo-router';

import { ProductLoader } from '~/entity/product';

import { ProductDetail } from '../ProductDetail';

export function ProductDetailView() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <ProductLoader productId={productId}>
      {(stock) => <ProductDetail stock={stock} />}
    </ProductLoader>
  );
}
