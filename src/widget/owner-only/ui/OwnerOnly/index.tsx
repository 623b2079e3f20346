import type { ReactNode } from 'react';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { EmptyState, Screen } from '~/shared/ui';

import { messages } from '../../locales';

/** Guards a screen that the app hides from staff but that a link can still open. */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslation(messages);
  if (useShopStore().isOwner) return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        tone="secondary"
        title={t('title')}
        message={t('message')}
      />
    </Screen>
  );
}
