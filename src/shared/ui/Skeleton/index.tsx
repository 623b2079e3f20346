import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';

import { messages } from '../locales';

interface SkeletonProps {
  rowCount?: number;
  /** Adds a block for a summary card above the rows. */
  hasCard?: boolean;
}

export function Skeleton({ rowCount = 6, hasCard = false }: SkeletonProps) {
  const t = useTranslation(messages);
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      className="shrink overflow-hidden">
      {hasCard && <View className="mb-3 h-28 rounded-2xl bg-surface" />}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-full bg-surface" />
          <View className="flex-1 gap-2">
            <View className={`h-4 rounded-md bg-surface ${index % 2 === 0 ? 'w-3/4' : 'w-3/5'}`} />
            <View className="h-3 w-2/5 rounded-md bg-surface" />
          </View>
          <View className="h-4 w-14 rounded-md bg-surface" />
        </View>
      ))}
    </View>
  );
}
