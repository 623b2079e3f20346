import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../theme/useColors';

// These replace the library's defaults, which have English accessibility labels.

export function SheetHandle() {
  return (
    <View className="h-6 items-center pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={style} className="rounded-t-3xl border border-b-0 border-border bg-background" />
  );
}

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const colors = useColors();
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, pointerEvents: 'none' },
        fadeStyle,
      ]}
    />
  );
}
