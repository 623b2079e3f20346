import { View } from 'react-native';

import { billMessages, sumTax } from '~/entity/bill';
import type { DraftEvaluation } from '~/entity/bill-draft/core';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Text } from '~/shared/ui';

import { messages } from '../../locales';

/** The figures between the lines and the total: tax, round-off and the advance used. */
export function TotalsSummary({ evaluation }: { evaluation: DraftEvaluation }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { sale, totals, advanceUsedPaise } = evaluation;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {sale.billType === 'GST' && (
        <Text variant="caption" color="secondary">
          {t('taxSummary', {
            taxable: formatMoney(totals.taxablePaise),
            tax: formatMoney(sumTax(totals)),
          })}
        </Text>
      )}
      {totals.roundOffPaise !== 0 && (
        <Text variant="caption" color="secondary">
          {translateBill('roundOff')}{' '}
          <Amount isSigned paise={totals.roundOffPaise} variant="caption" color="secondary" />
        </Text>
      )}
      {advanceUsedPaise > 0 && (
        <Text variant="caption" color="primary">
          {t('advanceUsed', { amount: formatMoney(advanceUsedPaise) })}
        </Text>
      )}
    </View>
  );
}
