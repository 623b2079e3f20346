import { View } from 'react-native';

import { Text } from '../Text';

export function Avatar({ name }: { name: string }) {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primary-container">
      <Text variant="subheading" color="primary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
