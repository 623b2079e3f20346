import { router } from 'expo-router';
import { View } from 'react-native';

import { ProductRow, stockStatusMessages, type ProductStock } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { Button, EmptyState, NoResults, Notice, SectionList } from '~/shared/ui';
import { AlertPermissionNotice } from '~/widget/stock-alerts';

import { messages } from '../../locales';
import type { ProductFilter } from '../../model/productFilter';
import { useProductSections } from './useProductSections';

interface ProductListProps {
  filter: ProductFilter | undefined;
  query: string;
  onClearFilter: () => void;
}

function renderProduct(stock: ProductStock) {
  return (
    <ProductRow stock={stock} onPress={() => router.navigate(`/products/${stock.product.id}`)} />
  );
}

export function ProductList({ filter, query, onClearFilter }: ProductListProps) {
  const t = useTranslation(messages);
  const translateStatus = useTranslation(stockStatusMessages);
  const sections = useProductSections(filter, query);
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
