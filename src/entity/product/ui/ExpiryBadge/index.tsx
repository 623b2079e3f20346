import { useTranslation } from '~/shared/i18n';
import { countDaysBetween, type CalendarDate } from '~/shared/lib';
import { Badge, useToday } from '~/shared/ui';

import { messages } from '../../locales';
import { stockStatusMessages } from '../../locales/status';
import { getExpiryState } from '../../model/expiry';

/** Renders nothing unless `expiryDate` is near or past. */
export function ExpiryBadge({ expiryDate }: { expiryDate: CalendarDate | null }) {
  const t = useTranslation(messages);
  const translateStatus = useTranslation(stockStatusMessages);
  const today = useToday();
  const expiryState = getExpiryState(expiryDate, today);
  if (expiryDate === null || expiryState === 'valid') return null;
  if (expiryState === 'expired') return <Badge tone="danger" label={translateStatus('expired')} />;
  const count = countDaysBetween(today, expiryDate);
  return (
    <Badge tone="warning" label={count === 0 ? t('expiresToday') : t('daysLeft', { count })} />
  );
}
