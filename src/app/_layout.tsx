import { Stack } from 'expo-router';

import { UiProvider } from '~/shared/ui';

export default function RootLayout() {
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}
