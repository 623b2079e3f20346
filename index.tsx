import { registerRootComponent } from 'expo';

import { Root } from '~/Root';
import { createNativeServices } from '~/shared/services/native/createNativeServices';
import { createLocalNotifier } from '~/shared/services/native/createLocalNotifier';
import { createSentryReporter } from '~/shared/services/native/createSentryReporter';
import { targetedShare } from '~/shared/services/native/targetedShare';

const crashReporter = createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const services = {
  ...createNativeServices(serverUrl),
  crashReporter,
  notifier: createLocalNotifier(),
  share: targetedShare,
};

registerRootComponent(() => <Root services={services} />);
