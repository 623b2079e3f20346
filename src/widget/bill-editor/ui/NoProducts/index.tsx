import { router } from 'expo-router';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, EmptyState } from '~/shared/ui';

import { messages } from '../../locales';

export function NoProducts() {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('noProductsTitle')}
      message={t(isOwner ? 'noProductsForOwner' : 'noProductsForStaff')}>
      {isOwner && (
        <Button
          icon="add"
          label={t('newProduct')}
          onPress={() => router.navigate('/products/new')}
        />
      )}
    </EmptyState>
  );
}
