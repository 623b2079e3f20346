import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Icon, Pressable, Text } from '~/shared/ui';

import { messages } from '../../locales';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'bills', icon: 'receipt' },
  { name: 'customers', icon: 'people' },
  { name: 'products', icon: 'cube' },
  { name: 'reports', icon: 'bar-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-1"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route || (name === 'reports' && !isOwner)) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(name)}
            onPress={() => navigation.navigate(name)}
            className="min-h-[60px] grow items-center justify-center pt-1.5">
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="min-w-14 text-center">
              {t(name)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
