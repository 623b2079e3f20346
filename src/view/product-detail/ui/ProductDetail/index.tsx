import { router } from 'expo-router';
import { View } from 'react-native';

import {
  batchMessages,
  getCategoryName,
  restoreProduct,
  type ProductStock,
} from '~/entity/product';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, Card, IconButton, Screen, SectionHeader, useToast, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import { BatchList } from '../BatchList';
import { RemoveButton } from '../RemoveButton';
import { StockCard } from '../StockCard';

export function ProductDetail({ stock }: { stock: ProductStock }) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const language = useLanguage();
  const { formatQuantityWithUnit } = useFormatter();
  const store = useShopStore();
  const { showSuccess } = useToast();
  const { product, isArchived } = stock;
  const category = store.catalogue.category.get(product.categoryId);

  async function handleRestore() {
    await restoreProduct(store, product.id);
    showSuccess(t('restored'));
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('edit')}
      onPress={() => router.navigate(`/products/${product.id}/edit`)}
    />
  );
  const mainButton = isArchived ? (
    <Button label={t('restore')} onPress={handleRestore} />
  ) : (
    <Button
      icon="add"
      label={translateBatch('addStock')}
      onPress={() => router.navigate(`/products/${product.id}/add-stock`)}
    />
  );
  return (
    <Screen
      title={product.name}
      actions={store.isOwner && editButton}
      footer={store.isOwner && mainButton}>
      <StockCard stock={stock} />
      <BatchList stock={stock} />
      <View>
        <SectionHeader size="large" title={t('details')} />
        <Card>
          <ValueRow label={t('name')} value={product.name} />
          <ValueRow label={t('category')} value={getCategoryName(category, language)} />
          {product.manufacturer && (
            <ValueRow label={t('manufacturer')} value={product.manufacturer} />
          )}
          {product.hsn && <ValueRow label={t('hsn')} value={product.hsn} />}
          <ValueRow
            label={t('lowStockLevel')}
            value={formatQuantityWithUnit(product.lowStockLevelMilli, product.unit)}
          />
        </Card>
      </View>
      {store.isOwner && !isArchived && <RemoveButton product={product} />}
    </Screen>
  );
}
