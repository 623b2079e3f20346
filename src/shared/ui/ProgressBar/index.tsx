import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { useTranslation } from '~/shared/i18n';
import { formatCount } from '~/shared/lib';

import { messages } from '../locales';
import { Text } from '../Text';

export interface Progress {
  completedCount: number;
  /** Zero while the total is unknown. */
  totalCount: number;
}

interface ProgressBarProps extends Progress {
  accessibilityLabel: string;
  /** Shows a percentage instead of the two counts. */
  isPercentage?: boolean;
  /** Prefixes the caption with `accessibilityLabel`. */
  isLabelVisible?: boolean;
}

export function ProgressBar({
  completedCount,
  totalCount,
  accessibilityLabel,
  isPercentage = false,
  isLabelVisible = false,
}: ProgressBarProps) {
  const t = useTranslation(messages);
  const isIndeterminate = totalCount === 0;
  const fraction = isIndeterminate ? 0 : Math.min(completedCount / totalCount, 1);

  function getCaption(): string {
    if (isIndeterminate) return t('loading');
    if (isPercentage) return `${Math.floor(fraction * 100)}%`;
    return t('progress', {
      completedCount: formatCount(completedCount),
      totalCount: formatCount(totalCount),
    });
  }

  return (
    <View className="gap-2 self-stretch">
      <View className="h-2">
        <PaperProgressBar
          aria-label={accessibilityLabel}
          indeterminate={isIndeterminate}
          progress={fraction}
          style={{ height: 8, borderRadius: 4 }}
        />
      </View>
      <Text variant="caption" color="secondary" className="text-center">
        {isLabelVisible ? `${accessibilityLabel}: ${getCaption()}` : getCaption()}
      </Text>
    </View>
  );
}
