import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import { formatBatchLabel } from '~/entity/product';
import type { BillLine } from '~/shared/api';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney, joinDetails, multiplyRate } from '~/shared/lib';
import { Amount, Text } from '~/shared/ui';

import { messages } from '../../locales';

export function BillLines({ lines }: { lines: readonly BillLine[] }) {
  return lines.map((line, index) => <BillLineRow key={index} line={line} />);
}

function BillLineRow({ line }: { line: BillLine }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const language = useLanguage();
  const { formatDate, formatQuantityWithUnit } = useFormatter();
  const { gstRate, quantityMilli, ratePaise } = line;
  const traceText = joinDetails([
    line.manufacturer,
    line.batchNumber && formatBatchLabel(line.batchNumber, language),
    line.expiryDate && translateBill('expiryDate', { date: formatDate(line.expiryDate) }),
    line.hsn && `HSN ${line.hsn}`,
  ]);

  return (
    <View accessible className="border-b border-border py-2.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className="flex-1">
          {line.name}
        </Text>
        <Amount paise={multiplyRate(ratePaise, quantityMilli)} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text>
          {formatQuantityWithUnit(quantityMilli, line.unit)} × {formatMoney(ratePaise)}
        </Text>
        {gstRate > 0 && (
          <Text variant="caption" color="secondary">
            {t(line.isTaxInclusive ? 'withGst' : 'plusGst', { gstRate })}
          </Text>
        )}
      </View>
      {traceText !== '' && (
        <Text variant="caption" color="secondary">
          {traceText}
        </Text>
      )}
    </View>
  );
}
