import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#34540B';
const APPLICATION_ID = 'com.sugi.billing';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && serverUrl && !serverUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must use https:// in a release build, received ${serverUrl}`
  );
}

const config: ExpoConfig = {
  name: 'Sugi',
  slug: 'sugi',
  scheme: 'sugi',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    mr: {
      ios: {
        CFBundleDisplayName: 'सुगी',
        NSContactsUsageDescription: 'तुम्ही निवडलेले संपर्क ग्राहक म्हणून जोडण्यासाठी.',
      },
    },
    hi: {
      ios: {
        CFBundleDisplayName: 'सुगी',
        NSContactsUsageDescription: 'आपके चुने हुए संपर्कों को ग्राहक बनाने के लिए।',
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would bring back an old bill counter and repeat bill numbers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    // Mods run in reverse order, so this one is listed before expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withAsyncStorageSize',
    './plugins/withoutDeviceTransfer',
    './plugins/withWhatsAppQueries',
    'expo-router',
    'expo-localization',
    ['expo-contacts', { contactsPermission: 'To add the contacts that you choose as customers.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    // This plugin only uploads source maps, and fails the native build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
