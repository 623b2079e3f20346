import { useMemo } from 'react';
import { getCategoryName, listCategories, searchProducts, useInventory } from '~/entity/product';
import { useLanguage } from '~/shared/i18n';
import { formatCount, groupItems } from '~/shared/lib';
import { useShopStore, useShopValue } from '~/shared/storage';
import { filterProducts, type ProductFilter } from '../../model/productFilter';

export function useProductSections(filter: ProductFilter | undefined, query: string) {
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
