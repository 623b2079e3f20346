import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import {
  formatQuantity,
  MAX_QUANTITY_MILLI,
  MILLI_PER_UNIT,
  parseQuantityOrZero,
} from '~/shared/lib';

import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { messages } from '../locales';

interface StepperProps {
  /** The quantity as typed. */
  value: string;
  onChangeText: (text: string) => void;
  accessibilityLabel: string;
  /** Bounds for the buttons, which step by one unit. Typed text is not clamped. */
  minimumMilli?: number;
  maximumMilli?: number;
  isInvalid?: boolean;
}

export function Stepper({
  value,
  onChangeText,
  accessibilityLabel: label,
  minimumMilli = MILLI_PER_UNIT,
  maximumMilli = MAX_QUANTITY_MILLI,
  isInvalid = false,
}: StepperProps) {
  const t = useTranslation(messages);
  const quantityMilli = parseQuantityOrZero(value) ?? 0;

  function addUnits(unitCount: number) {
    const nextMilli = quantityMilli + unitCount * MILLI_PER_UNIT;
    onChangeText(formatQuantity(Math.min(Math.max(nextMilli, minimumMilli), maximumMilli)));
  }

  return (
    <View
      className={`flex-row items-center self-start rounded-xl ${isInvalid ? 'bg-danger-container' : 'bg-surface'}`}>
      <IconButton
        icon="remove"
        accessibilityLabel={t('decrease', { label })}
        isDisabled={quantityMilli <= minimumMilli}
        onPress={() => addUnits(-1)}
      />
      <View className="flex-row" style={{ width: Math.max(40, value.length * 13) }}>
        <Input
          aria-label={label}
          variant="subheading"
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxLength={9}
          value={value}
          onChangeText={onChangeText}
          style={{ textAlign: 'center' }}
        />
      </View>
      <IconButton
        icon="add"
        accessibilityLabel={t('increase', { label })}
        isDisabled={quantityMilli >= maximumMilli}
        onPress={() => addUnits(1)}
      />
    </View>
  );
}
