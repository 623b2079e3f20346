import { View } from 'react-native';

import { formatProblem, isBlockingProblem, type ImportRow } from '~/entity/data-import';
import { formatBalance } from '~/entity/ledger';
import { createFormatter, useLanguage, useTranslation, type Language } from '~/shared/i18n';
import { formatMoney, formatPhone, joinDetails } from '~/shared/lib';
import { Badge, ListRow, Text } from '~/shared/ui';

import { messages } from '../../locales';

/** Returns the values as they were read, so that the user can detect a wrong column mapping. */
function describeValues(values: ImportRow['values'], language: Language) {
  if ('openingBalancePaise' in values) {
    const details = [values.village, values.phone && formatPhone(values.phone)];
    return { value: formatBalance(values.openingBalancePaise, language), details };
  }
  const { formatDate, formatQuantityWithUnit } = createFormatter(language);
  const { quantityMilli, unit, gstRate, batchNumber, expiryDate } = values;
  return {
    value: formatMoney(values.salePricePaise),
    details: [
      formatQuantityWithUnit(quantityMilli, unit),
      `GST ${gstRate}%`,
      batchNumber,
      expiryDate && formatDate(expiryDate),
    ],
  };
}

export function ImportRowItem({
  row: { rowNumber, status, values, problems },
}: {
  row: ImportRow;
}) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { value, details } = describeValues(values, language);
  const rowLabel = t('rowNumber', { number: rowNumber });
  return (
    <View className="border-b border-border">
      <ListRow
        hasDivider={false}
        title={values.name || rowLabel}
        subtitle={status === 'invalid' ? rowLabel : joinDetails(details)}
        value={
          status === 'new' ? (
            value
          ) : (
            <Badge tone={status === 'invalid' ? 'danger' : 'info'} label={t(status)} />
          )
        }
      />
      {problems.map((problem) => (
        <Text
          key={problem.code + problem.field}
          variant="caption"
          color={isBlockingProblem(problem) ? 'danger' : 'warning'}
          className="pb-2">
          {formatProblem(problem, language)}
        </Text>
      ))}
    </View>
  );
}
