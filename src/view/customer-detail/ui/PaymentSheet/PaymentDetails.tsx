import { View } from 'react-native';

import {
  AllocationCard,
  readPayment,
  summarizeCredit,
  type Account,
  type PaymentKey,
} from '~/entity/ledger';
import { findMember, getMemberName } from '~/entity/member';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { useShopQuery, useShopStore } from '~/shared/storage';
import { Notice, QueryResult, Skeleton, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

interface PaymentDetailsProps {
  account: Account;
  paymentKey: PaymentKey;
}

export function PaymentDetails({ account, paymentKey }: PaymentDetailsProps) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const store = useShopStore();
  const { formatDate, formatDateTime } = useFormatter();
  const query = useShopQuery(['payment', paymentKey], (reader) => readPayment(reader, paymentKey));
  return (
    <QueryResult query={query} skeleton={<Skeleton rowCount={2} />}>
      {({ payment, paymentVoid }) => (
        <>
          {paymentVoid ? (
            <Notice
              tone="warning"
              title={t('voidedOn', { date: formatDate(paymentVoid.date) })}
              message={paymentVoid.reason}
            />
          ) : (
            <AllocationCard
              title={t('paidTowards')}
              summary={summarizeCredit(account, payment.id)}
            />
          )}
          <View>
            {payment.upiReference ? (
              <ValueRow label={t('upiReference')} value={payment.upiReference} />
            ) : null}
            <ValueRow
              label={t('receivedBy')}
              value={getMemberName(findMember(store, payment.authorId), language)}
            />
            <ValueRow label={t('recordedAt')} value={formatDateTime(payment.updatedAt)} />
          </View>
        </>
      )}
    </QueryResult>
  );
}
