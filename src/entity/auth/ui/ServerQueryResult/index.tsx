import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslation } from '~/shared/i18n';
import { EmptyState, QueryResult } from '~/shared/ui';

import { messages } from '../../locales';
import { useSyncStatus } from '../useSyncStatus';

interface ServerQueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the offline, loading and error states of a `useServerQuery` result. */
export function ServerQueryResult<Data>({ query, children }: ServerQueryResultProps<Data>) {
  const t = useTranslation(messages);
  const { isOnline } = useSyncStatus();
  if (!isOnline && query.data === undefined) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="info"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  return (
    <QueryResult query={query} errorMessage={t('unreachable')}>
      {children}
    </QueryResult>
  );
}
