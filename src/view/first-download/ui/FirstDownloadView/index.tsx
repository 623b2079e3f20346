import { useActiveShop, useAuthController, useSyncStatus } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { Button, EmptyState, ErrorState, ProgressBar, Screen } from '~/shared/ui';

import { messages } from '../../locales';

export function FirstDownloadView() {
  const t = useTranslation(messages);
  const controller = useAuthController();
  const { scheduler } = useActiveShop();
  const { isOnline, isSyncing, failure, downloadProgress } = useSyncStatus();
  const isPaused = !isSyncing && (failure !== null || !isOnline);
  return (
    <Screen hasBackButton={false}>
      {isPaused ? (
        <ErrorState
          title={t('pausedTitle')}
          message={t(failure ?? 'server')}
          onRetry={() => scheduler.syncNow()}
        />
      ) : (
        <EmptyState icon="cloud-download-outline" title={t('title')} message={t('message')}>
          <ProgressBar
            isPercentage
            accessibilityLabel={t('title')}
            completedCount={downloadProgress ?? 0}
            totalCount={downloadProgress === null ? 0 : 1}
          />
        </EmptyState>
      )}
      <Button variant="text" label={t('signOut')} onPress={() => controller.signOut()} />
    </Screen>
  );
}
