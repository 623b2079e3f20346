import { Stack } from 'expo-router';

import { useImageDownload } from '~/entity/branding';
import { useShopStore } from '~/shared/storage';
import { FirstDownloadView } from '~/view/first-download';
import { useStockAlerts } from '~/widget/stock-alerts';

/** Keeps the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

function ShopStack() {
  useStockAlerts();
  useImageDownload();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export default function ShopLayout() {
  const store = useShopStore();
  return store.state.hasCompletedDownload ? <ShopStack /> : <FirstDownloadView />;
}
