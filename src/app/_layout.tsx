import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAuthState, type AuthState } from '~/entity/auth';
import { useIsLanguageConfirmed } from '~/shared/i18n';
import { UiProvider } from '~/shared/ui';
import { StorageErrorView } from '~/view/storage-error';

void SplashScreen.preventAutoHideAsync();

function RootStack({ status }: Pick<AuthState, 'status'>) {
  const isLanguageConfirmed = useIsLanguageConfirmed();
  useEffect(() => SplashScreen.hide(), []);

  if (status === 'storageError') return <StorageErrorView />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(shop)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'needsShop'}>
        <Stack.Screen name="shop-setup" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' && isLanguageConfirmed}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' && !isLanguageConfirmed}>
        <Stack.Screen name="language" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const [queryClient] = useState(() => new QueryClient());
  // Read outside `UiProvider`, so that the session is restored while the fonts load.
  const { status } = useAuthState();
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>{status !== 'loading' && <RootStack status={status} />}</UiProvider>
    </QueryClientProvider>
  );
}
