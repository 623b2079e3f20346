import { View } from 'react-native';

import { listProductsBySales } from '~/entity/bill-draft/core';
import { ProductRow, saleCountTable } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { useShopValue } from '~/shared/storage';
import { SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';
import { AddProductButton } from '../AddProductButton';
import type { EditorProps } from '../../model/EditorProps';
import { NoProducts } from '../NoProducts';
import { useAddProduct } from '../useAddProduct';

const SUGGESTION_COUNT = 6;

/** Lists the most frequently sold products while the draft has no lines. */
export function ProductSuggestions({ editor, onOpenSheet }: EditorProps) {
  const t = useTranslation(messages);
  const products = useShopValue(listProductsBySales);
  const hasSales = editor.store.getTable(saleCountTable).list().length > 0;
  const addToDraft = useAddProduct(editor);
  if (products.length === 0) return <NoProducts />;

  return (
    <View>
      <AddProductButton onOpenSheet={onOpenSheet} />
      {hasSales && <SectionHeader title={t('frequentProducts')} />}
      {products.slice(0, SUGGESTION_COUNT).map((stock) => (
        <ProductRow key={stock.product.id} stock={stock} onPress={() => addToDraft(stock)} />
      ))}
    </View>
  );
}
