import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenBodyProps } from '../Screen/ScreenBody';
import { Text } from '../Text';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The root screen of a tab. The tab bar covers the bottom inset. */
export function TabScreen({ title, subtitle, actions, ...body }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row items-center gap-1 py-2 pl-5 pr-4">
        <View className="flex-1">
          <Text role="heading" variant={subtitle ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <ScreenBody {...body} bottomInset={0} />
    </View>
  );
}
