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

export function ProgressBar({
  completedCount,
  totalCount,
  accessibilityLabel,
}: Progress & { accessibilityLabel: string }) {
  const t = useTranslation(messages);
  const isIndeterminate = totalCount === 0;
  const counts = {
    completedCount: formatCount(completedCount),
    totalCount: formatCount(totalCount),
  };
  return (
    <View className="gap-2 self-stretch">
      <View className="h-2">
        <PaperProgressBar
          aria-label={accessibilityLabel}
          indeterminate={isIndeterminate}
          progress={isIndeterminate ? 0 : Math.min(completedCount / totalCount, 1)}
          style={{ height: 8, borderRadius: 4 }}
        />
      </View>
      <Text variant="caption" color="secondary" className="text-center">
        {isIndeterminate ? t('loading') : t('progress', counts)}
      </Text>
    </View>
  );
}
