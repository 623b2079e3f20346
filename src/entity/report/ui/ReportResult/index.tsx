import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonMessages, useTranslation } from '~/shared/i18n';
import { Button, EmptyState, ErrorState, Notice, ProgressBar, Skeleton } from '~/shared/ui';

import { reportMessages } from '../../locales';
import type { ReportQuery } from '../useReportQuery';

interface ReportResultProps<Result> {
  query: ReportQuery<Result>;
  children: (data: Result) => ReactNode;
}

/** Renders the progress, cancelled, error and outdated states of `query`, or else `children`. */
export function ReportResult<Result>({ query, children }: ReportResultProps<Result>) {
  const t = useTranslation(reportMessages);
  const translateCommon = useTranslation(commonMessages);

  if (query.status === 'error') return <ErrorState onRetry={query.refresh} />;
  if (query.status === 'cancelled') {
    return (
      <EmptyState isCompact icon="pause-outline" tone="secondary" title={t('stopped')}>
        <Button variant="secondary" label={t('startAgain')} onPress={query.refresh} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <View className="flex-1 gap-2 overflow-hidden pt-2">
        <ProgressBar {...query.progress} accessibilityLabel={t('preparing')} />
        <Button variant="text" label={translateCommon('cancel')} onPress={query.cancel} />
        <Skeleton hasCard rowCount={3} />
      </View>
    );
  }
  return (
    <>
      {query.isOutdated && (
        <View className="pb-2">
          <Notice
            icon="refresh"
            message={t('outdated')}
            actionLabel={t('refresh')}
            onPress={query.refresh}
          />
        </View>
      )}
      {children(query.data)}
    </>
  );
}
