import { View } from 'react-native';

import { Text } from '../Text';
import { getInitial } from './getInitial';

export function Avatar({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primary-container">
      <Text variant="subheading" color="primary" allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </View>
  );
}
