import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Text } from '../Text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <View className="min-h-14 flex-row items-center">
      {/* Extends the touch target. Screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="flex-1 py-2 pr-4">
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}
