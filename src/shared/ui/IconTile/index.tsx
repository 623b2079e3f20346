import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { useContainerColor, type Tone } from '../theme/useColors';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
}

export function IconTile({ icon, tone = 'primary', shape = 'square', size = 44 }: IconTileProps) {
  const backgroundColor = useContainerColor(tone);
  const borderRadius = shape === 'circle' ? size / 2 : 12;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
