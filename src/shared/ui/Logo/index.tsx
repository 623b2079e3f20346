import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import colors from '../theme/colors.json';

const TOP_GRAIN = 'M0 24C42 62 42 112 0 150C-42 112-42 62 0 24Z';
const GRAIN_PAIR =
  'M8 0C8-52 46-88 104-88C104-36 66 0 8 0ZM-8 0C-8-52-46-88-104-88C-104-36-66 0-8 0Z';
const LEDGER_LINES = 'M-104 420H104M-60 468H60';
const { warning: GOLD, 'on-summary': WHITE, 'on-summary-secondary': GREEN } = colors.dark;

/** The app icon as a vector, in the same colours in both colour schemes. */
export function Logo({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-summary"
      style={{ width: size, height: size, borderRadius: size / 4 }}>
      <Svg width={size * 0.72} height={size * 0.72} viewBox="-256 0 512 512">
        <Path d={TOP_GRAIN} fill={GOLD} />
        {[GOLD, GOLD, GREEN].map((fill, index) => (
          <G key={index} transform={`translate(0 ${218 + 80 * index})`}>
            <Path d={GRAIN_PAIR} fill={fill} />
          </G>
        ))}
        <Path d={LEDGER_LINES} stroke={WHITE} strokeWidth={24} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
