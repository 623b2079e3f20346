import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import {
  getCategoryName,
  listCategories,
  ProductRow,
  searchProducts,
  stockStatusMessages,
  useInventory,
  type ProductStock,
} from '~/entity/product';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatCount, groupItems } from '~/shared/lib';
import { useShopStore, useShopValue } from '~/shared/storage';
import { Button, EmptyState, NoResults, Notice, SectionList } from '~/shared/ui';
import { AlertPermissionNotice } from '~/widget/stock-alerts';

import { messages } from '../../locales';
import { filterProducts, type ProductFilter } from '../../model/productFilter';

interface ProductListProps {
  filter: ProductFilter | undefined;
  query: string;
  onClearFilter: () => void;
}

function useSections(filter: ProductFilter | undefined, query: string) {
  const store = useShopStore();
  const language = useLanguage();
  const inventory = useInventory();
  const categories = useShopValue(listCategories);
  const products = useMemo(() => filterProducts(inventory, filter), [inventory, filter]);
  return useMemo(() => {
    const matches = searchProducts(store, query, products);
    const matchesByCategoryId = groupItems(matches, ({ product }) => product.categoryId);
    return categories.flatMap((category) => {
      const items = matchesByCategoryId.get(category.id);
      if (!items) return [];
      const title = `${getCategoryName(category, language)} · ${formatCount(items.length)}`;
      return [{ key: category.id, title, items }];
    });
  }, [store, query, products, categories, language]);
}

function renderProduct(stock: ProductStock) {
  return (
    <ProductRow stock={stock} onPress={() => router.navigate(`/products/${stock.product.id}`)} />
  );
}

export function ProductList({ filter, query, onClearFilter }: ProductListProps) {
  const t = useTranslation(messages);
  const translateStatus = useTranslation(stockStatusMessages);
  const sections = useSections(filter, query);
  const clearButton = filter && (
    <Button variant="secondary" label={t('showAll')} onPress={onClearFilter} />
  );
  const header = (
    <View className="pt-1">
      {(filter === 'lowStock' || filter === 'nearExpiry') && <AlertPermissionNotice />}
      {(filter === 'expired' || filter === 'negativeStock') && sections.length > 0 && (
        <Notice tone="warning" title={translateStatus(filter)} message={t(`${filter}Hint`)} />
      )}
    </View>
  );
  const empty =
    query.trim() === '' ? (
      <EmptyState
        isCompact
        icon={filter ? 'checkmark-done-outline' : 'cube-outline'}
        title={t(filter ? `${filter}Empty` : 'emptyTitle')}>
        {clearButton}
      </EmptyState>
    ) : (
      <NoResults>{clearButton}</NoResults>
    );
  return (
    <SectionList
      sections={sections}
      getKey={({ product }) => product.id}
      renderItem={renderProduct}
      header={filter && header}
      empty={empty}
    />
  );
}
