import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CustomerNotFound } from '~/entity/customer';
import { documentMessages, readStatement } from '~/entity/document';
import { useTranslation } from '~/shared/i18n';
import { getFinancialYearRange } from '~/shared/lib';
import { useShopQuery, useShopStore } from '~/shared/storage';
import { ChipRow, DateRangeFilter, QueryResult, Screen, Skeleton } from '~/shared/ui';

import { StatementActions } from '../StatementActions';
import { StatementList } from '../StatementList';

export function StatementView() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const title = useTranslation(documentMessages)('statement');
  const store = useShopStore();
  const customer = store.catalogue.customer.get(customerId);
  const [range, setRange] = useState(() => getFinancialYearRange(store.getToday()));
  const query = useShopQuery(['statement', customerId, range], () =>
    readStatement(store, customerId, range)
  );

  if (!customer) return <CustomerNotFound />;

  return (
    <Screen
      title={title}
      isScrollable={false}
      toolbar={
        <ChipRow>
          <DateRangeFilter value={range} onChange={setRange} />
        </ChipRow>
      }
      footer={query.data && <StatementActions statement={query.data} customer={customer} />}>
      <QueryResult query={query} skeleton={<Skeleton hasCard />}>
        {(statement) => <StatementList statement={statement} customerName={customer.name} />}
      </QueryResult>
    </Screen>
  );
}
