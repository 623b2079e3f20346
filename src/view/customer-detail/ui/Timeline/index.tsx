import { useMemo, useState } from 'react';

import { buildTimeline, type Account, type PaymentKey } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { getMonthKey, groupItems } from '~/shared/lib';
import { EmptyState, SectionList } from '~/shared/ui';

import { messages } from '../../locales';
import { CustomerHeader } from '../CustomerHeader';
import { PaymentSheet } from '../PaymentSheet';
import { TimelineRow } from '../TimelineRow';

/** The customer's entries by month, newest first, under the balance and the actions. */
export function Timeline({ customer, account }: { customer: CustomerRecord; account: Account }) {
  const t = useTranslation(messages);
  const { formatMonth } = useFormatter();
  const [paymentKey, setPaymentKey] = useState<PaymentKey | null>(null);
  const sections = useMemo(() => {
    const items = buildTimeline(account).reverse();
    const itemsByMonth = groupItems(items, ({ entry }) => getMonthKey(entry.date));
    return Array.from(itemsByMonth, ([key, items]) => ({ key, title: formatMonth(key), items }));
  }, [account, formatMonth]);

  return (
    <>
      <SectionList
        sections={sections}
        getKey={(item) => item.entry.id}
        header={<CustomerHeader customer={customer} ledger={account.ledger} />}
        renderItem={(item) => (
          <TimelineRow account={account} item={item} onOpenPayment={setPaymentKey} />
        )}
        empty={
          <EmptyState
            isCompact
            icon="receipt-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      {paymentKey && (
        <PaymentSheet
          customer={customer}
          account={account}
          paymentKey={paymentKey}
          onClose={() => setPaymentKey(null)}
        />
      )}
    </>
  );
}
