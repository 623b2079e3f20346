import { router } from 'expo-router';

import { useTranslation } from '~/shared/i18n';
import { Button, EmptyState, Screen } from '~/shared/ui';

import { messages } from '../../locales';

export function NotFoundView() {
  const t = useTranslation(messages);
  return (
    <Screen>
      <EmptyState icon="compass-outline" tone="secondary" title={t('title')} message={t('message')}>
        <Button label={t('goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
