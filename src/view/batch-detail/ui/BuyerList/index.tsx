import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BuyerAvatar, getBillPath } from '~/entity/bill';
import { createPdf } from '~/shared/document';
import { commonMessages, useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatQuantity, joinDetails } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { useShopQuery, useShopStore } from '~/shared/storage';
import { Button, EmptyState, List, ListRow, QueryResult } from '~/shared/ui';

import { readMovementHistory } from '../../api/readMovementHistory';
import { messages } from '../../locales';
import { createBuyerDocument } from '../../model/createBuyerDocument';
import { listBatchSales, type BatchSale } from '../../model/listBatchSales';
import type { BatchProps } from '../../model/BatchProps';

export function BuyerList({ product, batch, header }: BatchProps & { header: ReactElement }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const language = useLanguage();
  const { formatDate, formatQuantityWithUnit } = useFormatter();
  const services = useServices();
  const { shop } = useShopStore();
  const query = useShopQuery(['batchSales', batch.id], async (store, signal) =>
    listBatchSales((await readMovementHistory(store, batch.id, { signal })).items)
  );
  const sales = query.data ?? [];

  async function shareList() {
    const printable = createBuyerDocument({ shop, product, batch, sales }, language);
    await services.share.shareFiles([await createPdf(services, printable)]);
  }

  function renderSale({ bill, soldMilli, returnedMilli }: BatchSale) {
    const details = [bill.buyer?.village, formatDate(bill.date)];
    return (
      <ListRow
        leading={<BuyerAvatar name={bill.buyer?.name} />}
        title={bill.buyer?.name ?? translateCommon('walkIn')}
        subtitle={joinDetails(details)}
        value={formatQuantityWithUnit(soldMilli, product.unit)}
        valueCaption={
          returnedMilli > 0
            ? t('returnedQuantity', { quantity: formatQuantity(returnedMilli) })
            : bill.number
        }
        onPress={() => router.navigate(getBillPath(bill))}
      />
    );
  }

  return (
    <List
      items={sales}
      getKey={({ bill }) => bill.id}
      renderItem={renderSale}
      header={
        <>
          {header}
          {sales.length > 0 && (
            <Button
              variant="text"
              icon="share-outline"
              label={t('shareBuyers')}
              onPress={shareList}
            />
          )}
        </>
      }
      empty={
        <QueryResult query={query}>
          {() => <EmptyState isCompact icon="people-outline" title={t('noBuyers')} />}
        </QueryResult>
      }
    />
  );
}
