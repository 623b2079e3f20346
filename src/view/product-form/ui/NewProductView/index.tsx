import { router } from 'expo-router';

import { saveProduct, type ProductFields } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { useShopQuery, useShopStore } from '~/shared/storage';
import { QueryResult, Screen } from '~/shared/ui';

import { readLastTaxChoice, writeLastTaxChoice } from '../../api/lastTaxChoice';
import { messages } from '../../locales';
import { createBlankInput } from '../../model/productInput';
import { ProductForm } from '../ProductForm';

export function NewProductView() {
  const t = useTranslation(messages);
  const store = useShopStore();
  const query = useShopQuery(['lastTaxChoice'], readLastTaxChoice);

  async function addProduct(fields: ProductFields) {
    await writeLastTaxChoice(store, fields.isTaxInclusive);
    return saveProduct(store, fields);
  }

  if (query.data === undefined) {
    return (
      <Screen title={t('newTitle')}>
        <QueryResult query={query}>{() => null}</QueryResult>
      </Screen>
    );
  }
  return (
    <ProductForm
      initialInput={createBlankInput(query.data)}
      saveFields={addProduct}
      onSaved={(productId) => router.replace(`/products/${productId}/add-stock`)}
    />
  );
}
