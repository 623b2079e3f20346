import { View } from 'react-native';

import { formatPeriod, type Sales } from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Pressable, Text } from '~/shared/ui';

import { messages } from '../../locales';

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 2;

interface SalesBarProps {
  sales: Sales;
  maxPaise: number;
  label: string;
  /** Set when many bars share the width. */
  isNarrow: boolean;
  /** Undefined when no bar is selected. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

/** A series whose returns exceed its bills has no height. */
export function getStackedPaise({ gstPaise, nonGstPaise }: Sales): number {
  return Math.max(gstPaise, 0) + Math.max(nonGstPaise, 0);
}

export function SalesBar({ sales, maxPaise, label, isNarrow, isSelected, onPress }: SalesBarProps) {
  const t = useTranslation(messages);
  const period = formatPeriod(sales.period, useFormatter());
  const stackedPaise = getStackedPaise(sales);
  const height = Math.max((PLOT_HEIGHT * stackedPaise) / maxPaise, MIN_BAR_HEIGHT);
  const nonGstHeight = stackedPaise && (height * Math.max(sales.nonGstPaise, 0)) / stackedPaise;

  return (
    <Pressable
      aria-label={t('barLabel', { period, amount: formatMoney(sales.netPaise) })}
      onPress={onPress}
      className="min-w-0 max-w-16 flex-1 items-center">
      <View
        className={`justify-end self-stretch ${isNarrow ? 'px-px' : 'px-[3px]'}`}
        style={{ height: PLOT_HEIGHT, opacity: isSelected === false ? 0.45 : 1 }}>
        <View
          className={`overflow-hidden ${isNarrow ? 'rounded-t-[3px]' : 'rounded-t-md'} ${stackedPaise > 0 ? 'bg-primary' : 'bg-outline'}`}
          style={{ height }}>
          <View className="bg-accent" style={{ height: nonGstHeight }} />
        </View>
      </View>
      <View className="h-6 w-10 justify-end" style={{ pointerEvents: 'none' }}>
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'foreground' : 'secondary'}
          maxFontSizeMultiplier={1}
          className="text-center"
          style={{ fontSize: 11 }}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
