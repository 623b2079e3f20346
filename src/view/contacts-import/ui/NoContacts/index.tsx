import { router } from 'expo-router';

import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Button, EmptyState } from '~/shared/ui';

import { messages } from '../../locales';

export function NoContacts({ isPermissionDenied }: { isPermissionDenied: boolean }) {
  const t = useTranslation(messages);
  const { links } = useServices();
  const addButton = (
    <Button
      variant="secondary"
      label={t('addManually')}
      onPress={() => router.replace('/customers/new')}
    />
  );

  if (!isPermissionDenied) {
    return (
      <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
        {addButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="warning"
      title={t('deniedTitle')}
      message={t('deniedMessage')}>
      <Button
        icon="settings-outline"
        label={t('openSettings')}
        onPress={() => links.openAppSettings()}
      />
      {addButton}
    </EmptyState>
  );
}
