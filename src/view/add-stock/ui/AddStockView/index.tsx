import { useLocalSearchParams } from 'expo-router';

import { ProductLoader } from '~/entity/product';

import { ReceiptForm } from '../ReceiptForm';

export function AddStockView() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <ProductLoader productId={productId}>{(stock) => <ReceiptForm stock={stock} />}</ProductLoader>
  );
}
