import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { TextSlot } from '../Text/TextSlot';
import type { ColorName } from '../theme/useColors';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  color?: ColorName;
  isTotal?: boolean;
}

export function ValueRow({ label, value, color, isTotal = false }: ValueRowProps) {
  return (
    <View accessible className="flex-row items-center justify-between gap-3 py-0.5">
      <Text
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'foreground' : 'secondary'}
        className="flex-1">
        {label}
      </Text>
      <View className="max-w-[65%] flex-row items-center justify-end gap-2">
        <TextSlot
          variant={isTotal ? 'heading' : 'bodyStrong'}
          color={color}
          className="shrink text-right">
          {value}
        </TextSlot>
      </View>
    </View>
  );
}
