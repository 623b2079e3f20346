import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import {
  customerMessages,
  listActiveCustomers,
  type CustomerFilter,
  type CustomerOrder,
} from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Chip,
  ChipRow,
  IconButton,
  SearchField,
  SelectChip,
  TabScreen,
  useTabExit,
} from '~/shared/ui';

import { messages } from '../../locales';
import { CustomerList } from '../CustomerList';
import { CustomersMenu } from '../CustomersMenu';
import { NoCustomers } from '../NoCustomers';

const FILTERS: CustomerFilter[] = ['all', 'due', 'advance'];
const ORDERS: CustomerOrder[] = ['amount', 'name', 'oldestDue'];

export function CustomersView() {
  const t = useTranslation(messages);
  const translateCustomer = useTranslation(customerMessages);
  const store = useShopStore();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const [order, setOrder] = useState<CustomerOrder>('amount');
  const deferredQuery = useDeferredValue(query);
  useTabExit(() => {
    setQuery('');
    setFilter('all');
  });

  if (listActiveCustomers(store).length === 0) {
    return (
      <TabScreen title={t('title')}>
        <NoCustomers />
      </TabScreen>
    );
  }

  const actions = (
    <>
      <CustomersMenu />
      <IconButton
        icon="add"
        variant="tonal"
        accessibilityLabel={t('add')}
        onPress={() => router.navigate('/customers/new')}
      />
    </>
  );
  const toolbar = (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={translateCustomer('search')}
      />
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(value)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
        <SelectChip
          icon="swap-vertical"
          title={t('sortBy')}
          options={ORDERS.map((value) => ({ value, label: t(value) }))}
          value={order}
          onChange={setOrder}
        />
      </ChipRow>
    </>
  );

  return (
    <TabScreen title={t('title')} isScrollable={false} actions={actions} toolbar={toolbar}>
      <CustomerList
        query={deferredQuery}
        filter={filter}
        order={order}
        onClearFilter={() => setFilter('all')}
      />
    </TabScreen>
  );
}
