import { useAuthController } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { ErrorState, Screen } from '~/shared/ui';

import { messages } from '../../locales';

export function StorageErrorView() {
  const t = useTranslation(messages);
  const controller = useAuthController();
  return (
    <Screen hasBackButton={false}>
      <ErrorState
        title={t('title')}
        message={t('message')}
        onRetry={() => controller.restoreSession()}
      />
    </Screen>
  );
}
