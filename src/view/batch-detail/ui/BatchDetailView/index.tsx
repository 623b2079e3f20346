import { useLocalSearchParams } from 'expo-router';

import { ProductLoader } from '~/entity/product';
import { useShopStore } from '~/shared/storage';

import { BatchDetail } from '../BatchDetail';

export function BatchDetailView() {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const batch = useShopStore().catalogue.batch.get(batchId);
  return (
    <ProductLoader productId={batch?.productId}>
      {({ product }) => batch && <BatchDetail product={product} batch={batch} />}
    </ProductLoader>
  );
}
