import { router } from 'expo-router';

import { CustomerRow } from '~/entity/customer';
import type { CustomerRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import type { CalendarDate } from '~/shared/lib';
import { Badge, List, useToday } from '~/shared/ui';
import { ReminderButton } from '~/widget/reminder';

import { messages } from '../../locales';

export interface ReminderListProps {
  customers: readonly CustomerRecord[];
  /** The date of the last reminder, by customer id. */
  dates: ReadonlyMap<string, CalendarDate>;
}

export function ReminderList({ customers, dates }: ReminderListProps) {
  const t = useTranslation(messages);
  const today = useToday();
  const { formatRelativeDate } = useFormatter();

  function renderStatus({ id, phone }: CustomerRecord) {
    const date = dates.get(id);
    if (!phone) return t('noPhone');
    if (!date) return t('notReminded');
    const label = t('remindedOn', { date: formatRelativeDate(date, today) });
    return date === today ? <Badge label={label} /> : label;
  }

  return (
    <List
      items={customers}
      getKey={(customer) => customer.id}
      renderItem={(customer) => (
        <CustomerRow
          customer={customer}
          subtitle={renderStatus(customer)}
          action={<ReminderButton variant="icon" customerId={customer.id} />}
          onPress={() => router.navigate(`/customers/${customer.id}`)}
        />
      )}
    />
  );
}
