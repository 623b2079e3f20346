import { View } from 'react-native';

import { AllocationCard, previewPayment, useAccount } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { formatMoney, type CalendarDate } from '~/shared/lib';
import { QueryResult, Skeleton, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

interface PaymentPreviewProps {
  customerId: string;
  amountPaise: number;
  date: CalendarDate;
}

export function PaymentPreview({ customerId, ...payment }: PaymentPreviewProps) {
  const t = useTranslation(messages);
  return (
    <QueryResult query={useAccount(customerId)} skeleton={<Skeleton rowCount={1} />}>
      {(account) => {
        const summary = previewPayment(account, payment);
        return (
          <AllocationCard title={t('previewTitle')} summary={summary}>
            <View className="mt-1 border-t border-border pt-1">
              <ValueRow
                label={t(summary.outstandingPaise < 0 ? 'advanceAfter' : 'outstandingAfter')}
                value={formatMoney(Math.abs(summary.outstandingPaise))}
              />
            </View>
          </AllocationCard>
        );
      }}
    </QueryResult>
  );
}
