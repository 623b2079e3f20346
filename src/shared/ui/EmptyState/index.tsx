import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { Tone } from '../theme/useColors';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for the next action. */
  children?: ReactNode;
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-1 py-6">
      <IconTile icon={icon} tone={tone} shape="circle" size={isCompact ? 72 : 112} />
      <Text
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        className="pt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="gap-3 self-stretch pt-5">{children}</View> : null}
    </View>
  );
}
