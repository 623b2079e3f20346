import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { useInventory } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { IconButton, SearchField, TabScreen, useTabExit } from '~/shared/ui';

import { messages } from '../../locales';
import { parseProductFilter, type ProductFilter } from '../../model/productFilter';
import { FilterChips } from '../FilterChips';
import { MoreSheet } from '../MoreSheet';
import { NoProducts } from '../NoProducts';
import { ProductList } from '../ProductList';

function setFilter(filter: ProductFilter | undefined) {
  router.setParams({ filter });
}

export function ProductsView() {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const inventory = useInventory();
  const filter = parseProductFilter(useLocalSearchParams<{ filter?: string }>().filter);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasProducts = inventory.productsById.size > 0;
  useTabExit(() => setQuery(''));

  const actions = (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('more')}
        onPress={() => setIsSheetOpen(true)}
      />
      {hasProducts && (
        <IconButton
          icon="add"
          variant="tonal"
          accessibilityLabel={t('add')}
          onPress={() => router.navigate('/products/new')}
        />
      )}
    </>
  );
  const toolbar = (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
      <FilterChips inventory={inventory} value={filter} onChange={setFilter} />
    </>
  );
  return (
    <TabScreen
      title={t('title')}
      actions={isOwner && actions}
      toolbar={hasProducts && toolbar}
      isScrollable={!hasProducts}>
      {hasProducts ? (
        <ProductList
          key={filter}
          filter={filter}
          query={deferredQuery}
          onClearFilter={() => setFilter(undefined)}
        />
      ) : (
        <NoProducts />
      )}
      <MoreSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </TabScreen>
  );
}
