import { router } from 'expo-router';
import { View } from 'react-native';

import { findMember, getMemberName } from '~/entity/member';
import type { PaymentRecord } from '~/shared/api';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney, sumItems, type CalendarDate } from '~/shared/lib';
import { useShopQuery, useShopStore } from '~/shared/storage';
import { Amount, Avatar, ListRow, QueryResult, SectionHeader } from '~/shared/ui';

import { readAccountPayments } from '../../api/readAccountPayments';
import { messages } from '../../locales';

function PaymentRow({ payment }: { payment: PaymentRecord }) {
  const t = useTranslation(commonMessages);
  const store = useShopStore();
  const memberName = getMemberName(findMember(store, payment.authorId), useLanguage());
  const customer = payment.customerId
    ? store.catalogue.customer.get(payment.customerId)
    : undefined;
  const name = customer?.name ?? t('walkIn');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${t(payment.mode)} · ${memberName}`}
      value={<Amount paise={payment.amountPaise} color="primary" />}
      onPress={customer && (() => router.navigate(`/customers/${customer.id}`))}
    />
  );
}

/** Lists the day's Quick Pay entries, which no list of bills shows. */
export function AccountPayments({ date }: { date: CalendarDate }) {
  const t = useTranslation(messages);
  const query = useShopQuery(['accountPayments', date], (store) =>
    readAccountPayments(store, date)
  );
  return (
    <QueryResult query={query}>
      {(payments) =>
        payments.length > 0 && (
          <View>
            <SectionHeader
              title={t('accountPayments')}
              trailing={formatMoney(sumItems(payments, (payment) => payment.amountPaise))}
            />
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </View>
        )
      }
    </QueryResult>
  );
}
