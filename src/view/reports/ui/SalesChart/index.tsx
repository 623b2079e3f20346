import { View } from 'react-native';

import type { Period, Sales } from '~/entity/report';
import { useFormatter } from '~/shared/i18n';

import { getStackedPaise, SalesBar } from './SalesBar';

/** With more bars than this, only every fifth day has a label. */
const MAX_LABELLED_BAR_COUNT = 14;
const LABEL_INTERVAL = 5;

interface SalesChartProps {
  bars: readonly Sales[];
  period: Period;
  onSelect: (period: Period) => void;
}

export function SalesChart({ bars, period, onSelect }: SalesChartProps) {
  const formatter = useFormatter();
  const maxPaise = Math.max(1, ...bars.map(getStackedPaise));
  const isNarrow = bars.length > MAX_LABELLED_BAR_COUNT;

  function formatLabel({ kind, startDate }: Period): string {
    if (kind === 'month') return formatter.formatShortMonth(startDate);
    if (period.kind === 'day') return formatter.formatDayMonth(startDate);
    const day = Number(startDate.slice(8));
    return !isNarrow || day === 1 || day % LABEL_INTERVAL === 0 ? String(day) : '';
  }

  return (
    <View className="-mx-1.5 flex-row pt-4">
      {bars.map((sales) => (
        <SalesBar
          key={sales.period.startDate}
          sales={sales}
          maxPaise={maxPaise}
          label={formatLabel(sales.period)}
          isNarrow={isNarrow}
          isSelected={
            period.kind === 'day' ? sales.period.startDate === period.startDate : undefined
          }
          onPress={() => onSelect(sales.period)}
        />
      ))}
    </View>
  );
}
