import { View } from 'react-native';

import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Badge, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { formatEntryName } from '../../model/formatEntry';
import type { AllocatedDebit } from '../../model/summarizeCredit';

export function AllocationRow({ debit, allocatedPaise, duePaise }: AllocatedDebit) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatDayMonth } = useFormatter();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2 py-0.5">
      <Text className="shrink">
        {formatEntryName(debit, language)}
        {debit.type !== 'opening' && (
          <Text variant="caption" color="secondary">{` · ${formatDayMonth(debit.date)}`}</Text>
        )}
      </Text>
      <View className="grow flex-row items-center justify-end gap-2">
        <Amount paise={allocatedPaise} />
        {duePaise === 0 ? (
          <Badge label={t('paid')} />
        ) : (
          <Badge tone="warning" label={t('amountLeft', { amount: formatMoney(duePaise) })} />
        )}
      </View>
    </View>
  );
}
