import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Rendered after `label`. */
  badge?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A radio button or checkbox whose whole row is the touch target. */
export function OptionRow({
  role,
  label,
  description,
  leading,
  badge,
  isChecked,
  isDisabled,
  onPress,
}: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.99}
      className="min-h-[52px] flex-row items-center gap-3 border-b border-border py-2">
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            className="shrink"
            variant={isChecked || description ? 'bodyStrong' : 'body'}
            color={isDisabled ? 'secondary' : 'foreground'}>
            {label}
          </Text>
          {badge}
        </View>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {!isDisabled && (
        <Icon
          name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={24}
          color={isChecked ? 'primary' : 'outline'}
        />
      )}
    </Pressable>
  );
}
