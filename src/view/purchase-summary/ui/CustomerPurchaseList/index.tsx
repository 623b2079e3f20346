import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BuyerAvatar } from '~/entity/bill';
import { reportMessages, type CustomerPurchases } from '~/entity/report';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { SearchIndex } from '~/shared/search';
import { List, ListRow, NoResults, SearchField } from '~/shared/ui';

import { messages } from '../../locales';

const searchIndex = new SearchIndex<CustomerPurchases>(({ customer }) => [
  customer?.name ?? null,
  customer?.village ?? null,
]);

interface CustomerPurchaseListProps {
  customers: CustomerPurchases[];
  header: ReactElement;
}

export function CustomerPurchaseList({ customers, header }: CustomerPurchaseListProps) {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const translateCommon = useTranslation(commonMessages);
  const [query, setQuery] = useState('');
  return (
    <List
      header={
        <View className="gap-3 pb-1">
          {query === '' && header}
          <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
        </View>
      }
      items={searchIndex.search(customers, query)}
      getKey={({ id }) => id}
      empty={<NoResults />}
      renderItem={({ customer, billCount, amountPaise }) => (
        <ListRow
          leading={<BuyerAvatar name={customer?.name} />}
          title={customer?.name ?? translateCommon('walkIn')}
          subtitle={customer?.village}
          value={formatMoney(amountPaise)}
          valueCaption={translateReport('billCount', { count: billCount })}
          onPress={customer && (() => router.navigate(`/customers/${customer.id}/purchases`))}
        />
      )}
    />
  );
}
