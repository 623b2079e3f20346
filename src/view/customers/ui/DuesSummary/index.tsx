import { router } from 'expo-router';
import { View } from 'react-native';

import { getOutstandingTotals } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { useShopValue } from '~/shared/storage';
import { Amount, Card, Chip, Text } from '~/shared/ui';

import { messages } from '../../locales';

/** The total of all dues, or of all advances. Renders nothing when that total is 0. */
export function DuesSummary({ isAdvance }: { isAdvance: boolean }) {
  const t = useTranslation(messages);
  const { duePaise, dueCustomerCount, advancePaise } = useShopValue(getOutstandingTotals);
  const totalPaise = isAdvance ? advancePaise : duePaise;
  if (totalPaise === 0) return null;
  return (
    <Card className="my-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <View accessible>
        <Amount paise={totalPaise} variant="heading" color={isAdvance ? 'primary' : 'danger'} />
        <Text variant="caption" color="secondary">
          {isAdvance ? t('advanceTotal') : t('dueFrom', { count: dueCustomerCount })}
        </Text>
      </View>
      {!isAdvance && (
        <Chip
          icon="logo-whatsapp"
          label={t('remindAll')}
          onPress={() => router.navigate('/customers/reminders')}
        />
      )}
    </Card>
  );
}
