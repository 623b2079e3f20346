import { Platform, StyleSheet, View } from 'react-native';

import { normalizeDigits } from '~/shared/lib';
import { Input, Text } from '~/shared/ui';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChangeText: (code: string) => void;
  accessibilityLabel: string;
  isInvalid: boolean;
}

/** Six boxes under one invisible input, so that autofill and paste deliver the whole code. */
export function CodeInput({ value, onChangeText, accessibilityLabel, isInvalid }: CodeInputProps) {
  function getBorderClassName(index: number): string {
    if (isInvalid) return 'border-2 border-danger';
    return index === value.length ? 'border-2 border-primary' : 'border border-outline';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-xl ${getBorderClassName(index)}`}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={accessibilityLabel}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        value={value}
        onChangeText={(text) =>
          onChangeText(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        // iOS does not deliver touches to a view whose opacity is 0.01 or less.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
      />
    </View>
  );
}
