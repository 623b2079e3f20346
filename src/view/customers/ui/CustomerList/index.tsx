import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';

import {
  customerMessages,
  CustomerRow,
  listCustomers,
  searchCustomers,
  type CustomerFilter,
  type CustomerOrder,
} from '~/entity/customer';
import { balanceTable, getOldestDueDate } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { countDaysBetween } from '~/shared/lib';
import { useShopStore, useShopValue, type ShopStore } from '~/shared/storage';
import { Button, EmptyState, List, NoResults, useToday } from '~/shared/ui';

import { messages } from '../../locales';
import { DuesSummary } from '../DuesSummary';

interface CustomerListProps {
  query: string;
  filter: CustomerFilter;
  order: CustomerOrder;
  onClearFilter: () => void;
}

export function CustomerList({ query, filter, order, onClearFilter }: CustomerListProps) {
  const t = useTranslation(messages);
  const translateCustomer = useTranslation(customerMessages);
  const store = useShopStore();
  const today = useToday();
  const customers = useShopValue(
    useCallback((shopStore: ShopStore) => listCustomers(shopStore, filter, order), [filter, order])
  );
  const matches = useMemo(() => searchCustomers(customers, query), [customers, query]);
  const isSearching = query.trim() !== '';

  function formatDueAge(customerId: string): string | undefined {
    const balance = store.getRow(balanceTable, customerId);
    const date = balance && getOldestDueDate(balance);
    return date && date < today
      ? t('dueDays', { count: countDaysBetween(date, today) })
      : undefined;
  }

  const showAllButton = filter !== 'all' && (
    <Button variant="secondary" label={t('showAll')} onPress={onClearFilter} />
  );
  const empty = isSearching ? (
    <NoResults message={translateCustomer('noMatch')}>
      {showAllButton || (
        <Button
          variant="secondary"
          label={t('add')}
          onPress={() => router.navigate({ pathname: '/customers/new', params: { query } })}
        />
      )}
    </NoResults>
  ) : (
    <EmptyState isCompact icon="checkmark" title={t(filter === 'due' ? 'noDues' : 'noAdvances')}>
      {showAllButton}
    </EmptyState>
  );

  return (
    <List
      // A new key scrolls the list back to its first row.
      key={`${filter}/${order}/${isSearching}`}
      items={matches}
      getKey={(customer) => customer.id}
      header={isSearching ? null : <DuesSummary isAdvance={filter === 'advance'} />}
      empty={empty}
      renderItem={(customer) => (
        <CustomerRow
          customer={customer}
          valueCaption={order === 'oldestDue' ? formatDueAge(customer.id) : undefined}
          onPress={() => router.navigate(`/customers/${customer.id}`)}
        />
      )}
    />
  );
}
