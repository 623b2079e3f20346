import * as Notifications from 'expo-notifications';

import type { Notifier, PermissionStatus } from '../core';

/** Android 13 reports `denied` with `canAskAgain` before the first prompt. */
function getStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export function createLocalNotifier(): Notifier {
  // Alerts are raised while the app is in the foreground, where the default is to hide them.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => getStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async notify(title, body) {
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) return;
      await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger: null });
    },
  };
}
