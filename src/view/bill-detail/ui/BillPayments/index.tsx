import { View } from 'react-native';

import { billMessages, type BillCredit, type BillDetails } from '~/entity/bill';
import { EntryIcon, formatBalance, formatTimelineTitle } from '~/entity/ledger';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, ListRow, SectionHeader, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

interface BillPaymentsProps {
  details: BillDetails;
  credits: readonly BillCredit[];
  duePaise: number;
}

export function BillPayments({ details, credits, duePaise }: BillPaymentsProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { bill, initialPayments } = details;

  function describeCredit({ entry }: BillCredit): string {
    const reference = initialPayments.find(({ id }) => id === entry.id)?.upiReference;
    const dateText = formatDate(entry.date);
    return reference ? `${dateText} · ${t('upiReference', { reference })}` : dateText;
  }

  return (
    <View>
      {credits.length > 0 && <SectionHeader title={t('payments')} />}
      {credits.map((credit) => (
        <ListRow
          key={credit.entry.id}
          leading={<EntryIcon type={credit.entry.type} />}
          title={formatTimelineTitle(credit, language)}
          subtitle={describeCredit(credit)}
          value={<Amount paise={credit.amountPaise} color="primary" />}
        />
      ))}
      {bill.customerId !== null && (
        <View className="pt-1">
          <ValueRow
            label={t('due')}
            value={formatMoney(duePaise)}
            color={duePaise > 0 ? 'danger' : undefined}
          />
          {bill.previousBalancePaise !== 0 && (
            <ValueRow
              label={translateBill('previousBalance')}
              value={formatBalance(bill.previousBalancePaise, language)}
            />
          )}
        </View>
      )}
    </View>
  );
}
