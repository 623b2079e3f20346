import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { SCREEN_PADDING } from '../theme/spacing';
import { RevealChipContext } from './revealChipContext';

/** Scrolls horizontally from edge to edge of a screen or sheet. */
export function ChipRow({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function revealChip({ x, width }: LayoutRectangle) {
    const overflow = x + width + SCREEN_PADDING - windowWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <View className="-mx-5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-5">
        <RevealChipContext value={revealChip}>{children}</RevealChipContext>
      </ScrollView>
    </View>
  );
}
