import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatCount } from '~/shared/lib';
import { Button, Card, EmptyState, Screen, useGoBack, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

export interface ImportCounts {
  addedCount: number;
  storedCount: number;
  invalidCount: number;
}

export function ImportResult({ addedCount, storedCount, invalidCount }: ImportCounts) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const goBack = useGoBack();
  return (
    <Screen title={t('title')} footer={<Button label={translateCommon('done')} onPress={goBack} />}>
      <EmptyState icon="checkmark" title={t('added', { count: addedCount })}>
        <Card>
          <ValueRow label={t('skippedStored')} value={formatCount(storedCount)} />
          <ValueRow label={t('skippedInvalid')} value={formatCount(invalidCount)} />
        </Card>
      </EmptyState>
    </Screen>
  );
}
