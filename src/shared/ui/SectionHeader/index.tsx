import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { TextSlot } from '../Text/TextSlot';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  size?: 'small' | 'large';
}

export function SectionHeader({ title, trailing, size = 'small' }: SectionHeaderProps) {
  const isLarge = size === 'large';
  return (
    <View className={`flex-row items-center gap-3 ${isLarge ? 'min-h-12' : 'pb-0.5 pt-3'}`}>
      <Text
        role="heading"
        variant={isLarge ? 'subheading' : 'captionStrong'}
        color={isLarge ? 'foreground' : 'secondary'}
        className="flex-1">
        {title}
      </Text>
      <TextSlot variant="captionStrong" color="secondary">
        {trailing}
      </TextSlot>
    </View>
  );
}
