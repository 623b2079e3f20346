import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { TextSlot } from '../Text/TextSlot';
import type { ColorName } from '../theme/useColors';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value?: ReactNode;
  valueCaption?: ReactNode;
  /** A separate control after the pressable area, such as an icon button. */
  action?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

const CONTENT_CLASS_NAME = 'min-h-16 flex-1 flex-row items-center gap-3 py-2';

export function ListRow({
  action,
  hasDivider = true,
  onPress,
  accessibilityLabel,
  testID,
  ...row
}: ListRowProps) {
  const content = (
    <>
      {row.leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={row.titleColor} numberOfLines={4}>
          {row.title}
        </Text>
        <TextSlot variant="caption" color="secondary" numberOfLines={3}>
          {row.subtitle}
        </TextSlot>
      </View>
      {row.value !== undefined || row.valueCaption ? (
        <View className="max-w-[50%] items-end">
          <TextSlot variant="bodyStrong" className="text-right">
            {row.value}
          </TextSlot>
          <TextSlot variant="caption" color="secondary" className="text-right">
            {row.valueCaption}
          </TextSlot>
        </View>
      ) : null}
      {row.hasChevron && <Icon name="chevron-forward" size={20} color="secondary" />}
    </>
  );
  return (
    <View
      testID={testID}
      className={`flex-row items-center gap-2 border-border ${hasDivider ? 'border-b' : ''}`}>
      {onPress ? (
        <Pressable
          aria-label={accessibilityLabel}
          onPress={onPress}
          pressedScale={0.99}
          className={CONTENT_CLASS_NAME}>
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {action}
    </View>
  );
}
