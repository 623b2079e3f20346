import { createContext } from 'react';
import type { LayoutRectangle } from 'react-native';

/** Scrolls the enclosing `ChipRow` to a chip that lies past the right edge of the screen. */
export const RevealChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);
