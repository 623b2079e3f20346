import { View } from 'react-native';

import { STOCK_QUANTITY_FIELDS, type StockQuantities } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney, formatQuantity, splitIntoBatches } from '~/shared/lib';
import { Text, type ColorName } from '~/shared/ui';

import { messages } from '../../locales';

/** With large text the six quantities wrap into two rows of three. */
const FIELD_GROUPS = splitIntoBatches(STOCK_QUANTITY_FIELDS, 3);

interface QuantityGridProps {
  title: string;
  subtitle: string;
  row: StockQuantities & { valuePaise: number | null };
}

function getColor(quantityMilli: number, isClosing: boolean): ColorName {
  if (isClosing) return quantityMilli < 0 ? 'danger' : 'primary';
  return quantityMilli === 0 ? 'secondary' : 'foreground';
}

/** One row of the register: a heading, the value at cost, and the six quantities. */
export function QuantityGrid({ title, subtitle, row }: QuantityGridProps) {
  const t = useTranslation(messages);
  return (
    <View className="gap-2 border-b border-border py-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
        {row.valuePaise !== null && <Text variant="bodyStrong">{formatMoney(row.valuePaise)}</Text>}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-1 rounded-xl bg-surface px-2 py-1.5">
        {FIELD_GROUPS.map((fields, index) => (
          // With growing children Yoga would measure a group at full width, and always wrap.
          <View key={index} className="grow flex-row justify-around gap-x-1">
            {fields.map((field) => (
              <View key={field} className="items-center">
                <Text color="secondary" variant="caption" style={{ fontSize: 12 }}>
                  {t(field)}
                </Text>
                <Text
                  variant="captionStrong"
                  color={getColor(row[field], field === 'closingMilli')}>
                  {formatQuantity(row[field])}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
