import { useTranslation } from '~/shared/i18n';
import { EmptyState, Screen } from '~/shared/ui';

import { messages } from '../../locales';

export function CustomerNotFound() {
  const t = useTranslation(messages);
  return (
    <Screen>
      <EmptyState
        icon="person-outline"
        tone="secondary"
        title={t('notFound')}
        message={t('notFoundMessage')}
      />
    </Screen>
  );
}
