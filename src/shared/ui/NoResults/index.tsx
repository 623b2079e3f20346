import type { ReactNode } from 'react';

import { useTranslation } from '~/shared/i18n';

import { EmptyState } from '../EmptyState';
import { messages } from '../locales';

export function NoResults({ message, children }: { message?: string; children?: ReactNode }) {
  const t = useTranslation(messages);
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      tone="secondary"
      title={t('noResultsTitle')}
      message={message ?? t('noResultsMessage')}>
      {children}
    </EmptyState>
  );
}
