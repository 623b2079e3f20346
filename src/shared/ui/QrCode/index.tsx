import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { createQrPath } from '../model/createQrPath';

interface QrCodeProps {
  value: string;
  accessibilityLabel: string;
  size?: number;
}

/** Black on white in both colour schemes, since some scanners refuse an inverted code. */
export function QrCode({ value, accessibilityLabel, size = 200 }: QrCodeProps) {
  const { path, viewBoxSize } = useMemo(() => createQrPath(value), [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="self-center overflow-hidden rounded-xl">
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Rect width={viewBoxSize} height={viewBoxSize} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
