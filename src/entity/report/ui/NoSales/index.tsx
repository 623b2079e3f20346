import { useTranslation } from '~/shared/i18n';
import { EmptyState } from '~/shared/ui';

import { reportMessages } from '../../locales';

export function NoSales() {
  const t = useTranslation(reportMessages);
  return (
    <EmptyState
      isCompact
      icon="receipt-outline"
      title={t('noSales')}
      message={t('tryAnotherPeriod')}
    />
  );
}
