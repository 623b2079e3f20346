import { listCustomers } from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { useShopValue, type ShopStore } from '~/shared/storage';
import { EmptyState, QueryResult, Screen } from '~/shared/ui';
import { useReminderDates } from '~/widget/reminder';

import { messages } from '../../locales';
import { NextReminder } from '../NextReminder';
import { ReminderList } from '../ReminderList';

function listDueCustomers(store: ShopStore) {
  return listCustomers(store, 'due', 'amount');
}

export function RemindersView() {
  const t = useTranslation(messages);
  const customers = useShopValue(listDueCustomers);
  const datesQuery = useReminderDates();

  if (customers.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="checkmark" title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={datesQuery.data && <NextReminder customers={customers} dates={datesQuery.data} />}>
      <QueryResult query={datesQuery}>
        {(dates) => <ReminderList customers={customers} dates={dates} />}
      </QueryResult>
    </Screen>
  );
}
