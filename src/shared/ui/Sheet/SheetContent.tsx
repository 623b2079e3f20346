import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The handle, and a strip of backdrop that stays pressable above the tallest sheet. */
const TOP_CLEARANCE = 56;

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Pinned under the title. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list. The sheet then has its full height. */
  isScrollable?: boolean;
  onClose: () => void;
}

export function SheetContent({
  title,
  subtitle,
  children,
  toolbar,
  footer,
  isScrollable = true,
  onClose,
}: SheetContentProps) {
  const t = useTranslation(commonMessages);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE;
  return (
    <View
      role="dialog"
      aria-label={title}
      style={{
        maxHeight,
        height: isScrollable ? undefined : maxHeight,
        // The sheet's dynamic size includes this padding, which lifts the content above the keyboard.
        paddingBottom: Math.max(keyboardHeight, insets.bottom),
      }}>
      <View className="flex-row items-center pb-2 pl-5 pr-2">
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t('close')}
          onPress={() => void onClose()}
        />
      </View>
      {toolbar ? <View className="gap-2 px-5 py-1">{toolbar}</View> : null}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-5 pb-4 pt-1">
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1 px-5">{children}</View>
      )}
      {footer ? <View className="gap-2 px-5 pb-3 pt-2">{footer}</View> : null}
    </View>
  );
}
