import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { useContainerColor, type Tone } from '../theme/useColors';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  info: 'information-circle-outline',
  secondary: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  actionLabel?: string;
  testID?: string;
}

const CLASS_NAME = 'flex-row items-center gap-2.5 rounded-xl px-3 py-2';

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  onPress,
  actionLabel,
  testID,
}: NoticeProps) {
  const style = { backgroundColor: useContainerColor(tone) };
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tone} />
      <View className="flex-1">
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {actionLabel ? (
          <Text variant="captionStrong" color={tone} className="underline">
            {actionLabel}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </>
  );
  return onPress ? (
    <Pressable testID={testID} onPress={onPress} style={style} className={`min-h-12 ${CLASS_NAME}`}>
      {content}
    </Pressable>
  ) : (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={style}
      className={CLASS_NAME}>
      {content}
    </View>
  );
}
