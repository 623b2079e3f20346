import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColors, type ColorName } from '../theme/useColors';

/** Decorative: the enclosing element announces that it is busy. */
export function Spinner({ size = 20, color = 'primary' }: { size?: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}
