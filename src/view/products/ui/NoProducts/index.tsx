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
      title={t('emptyTitle')}
      message={t(isOwner ? 'emptyMessage' : 'staffEmptyMessage')}>
      {isOwner && (
        <>
          <Button icon="add" label={t('add')} onPress={() => router.navigate('/products/new')} />
          <Button
            variant="secondary"
            label={t('import')}
            onPress={() => router.navigate('/import?kind=products')}
          />
        </>
      )}
    </EmptyState>
  );
}
