import { useLocalSearchParams } from 'expo-router';

import { ProductLoader, saveProduct } from '~/entity/product';
import { useShopStore } from '~/shared/storage';
import { useGoBack } from '~/shared/ui';

import { createProductInput } from '../../model/productInput';
import { ProductForm } from '../ProductForm';

export function EditProductView() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const store = useShopStore();
  const goBack = useGoBack();
  return (
    <ProductLoader productId={productId}>
      {({ product }) => (
        <ProductForm
          productId={productId}
          initialInput={createProductInput(product)}
          saveFields={(fields) => saveProduct(store, fields, productId)}
          onSaved={goBack}
        />
      )}
    </ProductLoader>
  );
}
