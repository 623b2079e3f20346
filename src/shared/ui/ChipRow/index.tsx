import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls horizontally from edge to edge of a screen or sheet. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-5">
        {children}
      </ScrollView>
    </View>
  );
}
