import type { ReactElement } from 'react';

import { NoSales, readSaleDocuments, SaleDocumentRow } from '~/entity/report';
import type { CalendarDate } from '~/shared/lib';
import { useShopQuery } from '~/shared/storage';
import { List, QueryResult, Skeleton } from '~/shared/ui';

interface DayDocumentsProps {
  date: CalendarDate;
  header: ReactElement;
}

/** The bills and credit notes of a day, newest first. */
export function DayDocuments({ date, header }: DayDocumentsProps) {
  const query = useShopQuery(['saleDocuments', date], async (store) =>
    (await readSaleDocuments(store, [date])).reverse()
  );
  return (
    <QueryResult query={query} skeleton={<Skeleton hasCard />}>
      {(documents) => (
        <List
          header={header}
          empty={<NoSales />}
          items={documents}
          getKey={({ record }) => record.id}
          getItemType={({ record }) => record.type}
          renderItem={(item) => <SaleDocumentRow saleDocument={item} isGroupedByDate />}
        />
      )}
    </QueryResult>
  );
}
