import 'react-native-get-random-values';
import '../global.css';

import { ExpoRoot } from 'expo-router';

import { ServicesProvider, type Services } from '~/shared/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
