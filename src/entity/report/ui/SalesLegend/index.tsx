import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Text } from '~/shared/ui';

import { reportMessages } from '../../locales';
import type { Sales } from '../../model/Sales';

const SERIES = [
  { labelKey: 'gst', field: 'gstPaise', className: 'bg-primary' },
  { labelKey: 'nonGst', field: 'nonGstPaise', className: 'bg-accent' },
] as const;

export function SalesLegend({ sales }: { sales: Sales }) {
  const t = useTranslation(reportMessages);
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {SERIES.map(({ labelKey, field, className }) => (
        <View key={field} className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full ${className}`} />
          <Text variant="caption" color="secondary">
            {t(labelKey)} {formatMoney(sales[field])}
          </Text>
        </View>
      ))}
    </View>
  );
}
