import { View } from 'react-native';

import { useSingleFlight } from '../hooks/useSingleFlight';
import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Spinner } from '../Spinner';
import type { ColorName } from '../theme/useColors';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tonal';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = variant === 'tonal' ? 'primary' : 'foreground',
  isDisabled = false,
}: IconButtonProps) {
  const [handlePress, isPending] = useSingleFlight(onPress);
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => handlePress()}
      pressedScale={0.9}
      style={{ opacity: isDisabled ? 0.35 : 1 }}
      className="h-12 w-12 p-1">
      <View
        className={`flex-1 items-center justify-center rounded-full ${variant === 'tonal' ? 'bg-primary-container' : 'bg-transparent'}`}>
        {isPending ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
      </View>
    </Pressable>
  );
}
