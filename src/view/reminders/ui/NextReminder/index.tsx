import { useState } from 'react';
import { View } from 'react-native';

import { getOutstanding } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Amount, Button, Notice, ProgressBar, Text, useToday } from '~/shared/ui';
import { useSendReminder } from '~/widget/reminder';

import { messages } from '../../locales';
import type { ReminderListProps } from '../ReminderList';

/** Offers the first of `customers` who has a phone number and was not reminded today. */
export function NextReminder({ customers, dates }: ReminderListProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const today = useToday();
  const sendReminder = useSendReminder();
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());
  const queue = customers.filter(({ id, phone }) => phone && !skippedIds.has(id));
  const remainingCustomers = queue.filter(({ id }) => dates.get(id) !== today);
  const customer = remainingCustomers[0];

  if (!customer) return <Notice tone="primary" message={t('finished')} />;
  return (
    <>
      <ProgressBar
        isLabelVisible
        accessibilityLabel={t('progress')}
        completedCount={queue.length - remainingCustomers.length}
        totalCount={queue.length}
      />
      <View accessible className="flex-row items-center gap-3">
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {t('next', { name: customer.name })}
        </Text>
        <Amount paise={getOutstanding(store, customer.id)} color="danger" />
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="neutral"
          className="min-w-24"
          label={t('skip')}
          onPress={() => setSkippedIds(new Set(skippedIds).add(customer.id))}
        />
        <Button
          className="flex-1"
          icon="logo-whatsapp"
          label={t('send')}
          onPress={() => sendReminder(customer.id)}
        />
      </View>
    </>
  );
}
