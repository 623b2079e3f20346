import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { CONTENT_GAP, SCREEN_PADDING } from '../theme/spacing';

/** Keeps a focused field's error row visible above the keyboard and the footer. */
const FOCUSED_FIELD_MARGIN = 48;

export interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned under the header: search, filters, segments. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScreenBody({
  children,
  toolbar,
  footer,
  isScrollable = true,
  scrollRef,
  bottomInset,
}: ScreenBodyProps & { bottomInset: number }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1" style={{ paddingBottom: bottomInset }}>
      {toolbar ? <View className="gap-2 px-5 pb-1">{toolbar}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: CONTENT_GAP,
            paddingHorizontal: SCREEN_PADDING,
            paddingTop: 4,
            paddingBottom: SCREEN_PADDING,
          }}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1 px-5">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="gap-2 border-t border-border bg-background px-5 py-3">
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
