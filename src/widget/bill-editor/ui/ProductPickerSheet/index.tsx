import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { listProductsBySales } from '~/entity/bill-draft/core';
import { ProductRow, searchProducts, type ProductStock } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { useShopValue } from '~/shared/storage';
import { Button, List, NoResults, SearchField, Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorSheetProps } from '../../model/EditorProps';
import { useAddProduct } from '../useAddProduct';

export function ProductPickerSheet({ editor, onClose }: EditorSheetProps) {
  const t = useTranslation(messages);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const productsBySales = useShopValue(listProductsBySales);
  const products = deferredQuery ? searchProducts(editor.store, deferredQuery) : productsBySales;
  const addToDraft = useAddProduct(editor);

  function selectProduct(stock: ProductStock) {
    onClose();
    addToDraft(stock);
  }

  function openNewProduct() {
    onClose();
    router.navigate('/products/new');
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('addProduct')}
      isScrollable={false}
      toolbar={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('searchProducts')} />
      }>
      <List
        items={products}
        getKey={({ product }) => product.id}
        renderItem={(stock) => <ProductRow stock={stock} onPress={() => selectProduct(stock)} />}
        empty={
          <NoResults>
            {editor.store.isOwner && (
              <Button
                variant="secondary"
                icon="add"
                label={t('newProduct')}
                onPress={openNewProduct}
              />
            )}
          </NoResults>
        }
      />
    </Sheet>
  );
}
