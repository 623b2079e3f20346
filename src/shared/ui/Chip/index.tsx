import { useContext } from 'react';
import { View } from 'react-native';

import { RevealChipContext } from '../ChipRow/revealChipContext';
import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that performs an action instead of holding a selection. */
  isSelected?: boolean;
  /** Marks a chip that opens a sheet of options. */
  hasMenu?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, hasMenu = false, icon }: ChipProps) {
  const revealChip = useContext(RevealChipContext);
  const isRadio = isSelected !== undefined && !hasMenu;
  const color = isSelected ? 'primary' : 'foreground';
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      aria-label={label}
      onPress={onPress}
      // Selection changes the font weight, and with it the layout.
      onLayout={(event) => isRadio && isSelected && revealChip?.(event.nativeEvent.layout)}
      className="min-h-12 justify-center">
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-primary bg-primary-container' : 'border-border bg-background'}`}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Pressable>
  );
}
