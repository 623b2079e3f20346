import { Keyboard } from 'react-native';

import { useTranslation } from '~/shared/i18n';

import { Icon, type IconName } from '../Icon';
import { messages } from '../locales';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Field, type FieldProps } from '.';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows the chosen value as `text`, and opens a picker when pressed. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: PickerFieldProps) {
  const t = useTranslation(messages);
  const visibleText = text ?? placeholder ?? t('select');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Pressable
        aria-label={`${field.label}: ${visibleText}`}
        onPress={handlePress}
        pressedScale={0.99}>
        <FieldFrame isInvalid={Boolean(field.error)}>
          <Text color={text ? 'foreground' : 'secondary'} numberOfLines={1} className="flex-1">
            {visibleText}
          </Text>
          <Icon name={icon} size={20} color="secondary" />
        </FieldFrame>
      </Pressable>
    </Field>
  );
}
