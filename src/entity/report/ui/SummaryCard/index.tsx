import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Amount, Card, Text, type ColorName } from '~/shared/ui';

interface SummaryCardProps {
  label: string;
  paise: number;
  color?: ColorName;
  caption?: string;
  /** Shown at the end of the label's line. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A report's headline amount. */
export function SummaryCard({ label, paise, color, caption, action, children }: SummaryCardProps) {
  return (
    <Card testID="report-summary">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="secondary" className="flex-1">
          {label}
        </Text>
        {action}
      </View>
      <Amount paise={paise} variant="display" color={color} />
      {caption ? (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
