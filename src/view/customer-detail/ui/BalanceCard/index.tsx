import { View } from 'react-native';

import { formatCustomerCaption } from '~/entity/customer';
import { getBalanceColor, getOldestDueDate, type Ledger } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { countDaysBetween } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { Amount, Card, IconButton, Text, useToday } from '~/shared/ui';

import { messages } from '../../locales';

export function BalanceCard({ customer, ledger }: { customer: CustomerRecord; ledger: Ledger }) {
  const t = useTranslation(messages);
  const today = useToday();
  const { links } = useServices();
  const { outstandingPaise } = ledger;
  const { name, phone } = customer;
  const caption = formatCustomerCaption(customer);

  function formatStatus(): string {
    if (outstandingPaise <= 0) return t(outstandingPaise === 0 ? 'noDues' : 'advance');
    const dayCount = countDaysBetween(getOldestDueDate(ledger) ?? today, today);
    return dayCount > 0 ? t('outstandingSince', { count: dayCount }) : t('outstanding');
  }

  return (
    <Card testID="balance" className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        {caption !== '' && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
        <Amount
          variant="display"
          paise={Math.abs(outstandingPaise)}
          color={getBalanceColor(outstandingPaise)}
        />
        <Text variant="caption" color="secondary">
          {formatStatus()}
        </Text>
      </View>
      {phone && (
        <IconButton
          icon="call-outline"
          variant="tonal"
          accessibilityLabel={t('call', { name })}
          onPress={() => links.openDialer(phone)}
        />
      )}
    </Card>
  );
}
