import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '~/widget/tab-bar';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
