import { View } from 'react-native';

import type { Option } from '../model/option';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-3xl bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 p-1">
            <View
              className={`grow items-center justify-center rounded-[20px] px-1.5 ${isSelected ? 'bg-foreground' : 'bg-surface'}`}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'background' : 'secondary'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
