import { useColorScheme } from 'react-native';

import colors from './colors.json';

export type Colors = typeof colors.light;
export type ColorName = keyof Colors;

/** The colours that have a matching container colour. */
export type Tone = 'primary' | 'danger' | 'warning' | 'info' | 'secondary';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? colors.dark : colors.light;
}

export function useContainerColor(tone: Tone): string {
  return useColors()[tone === 'secondary' ? 'surface' : (`${tone}-container` as const)];
}
