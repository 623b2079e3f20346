import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useColors, useContainerColor, type Tone } from '../theme/useColors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const containerColor = useContainerColor(tone);
  const colors = useColors();
  // The secondary container colour equals the colour of a card.
  const backgroundColor = tone === 'secondary' ? colors.border : containerColor;
  // The outer row keeps the badge at its content width inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-lg px-2"
        style={{ backgroundColor }}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="label" color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
