import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '../Pressable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({ onPress, accessibilityLabel, className = '', ...props }: CardProps) {
  const cardClassName = `rounded-2xl bg-surface px-4 py-3 ${className}`;
  if (!onPress) return <View {...props} className={cardClassName} />;
  return (
    <Pressable
      {...props}
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={cardClassName}
    />
  );
}
