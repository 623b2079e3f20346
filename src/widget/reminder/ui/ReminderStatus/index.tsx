import type { CustomerRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { Text, useToday } from '~/shared/ui';

import { messages } from '../../locales';
import { useReminderDates } from '../useReminderDates';

/** Shows the date of the last reminder, or that the customer has no phone number. */
export function ReminderStatus({ customer }: { customer: CustomerRecord }) {
  const t = useTranslation(messages);
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const date = useReminderDates().data?.get(customer.id);
  const text = customer.phone
    ? date && t('lastReminded', { date: formatRelativeDate(date, today) })
    : t('noPhone');
  if (!text) return null;
  return (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  );
}
