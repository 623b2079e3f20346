import type { Services } from '~/shared/services/core';

import type { DeviceState } from '../fakes/deviceState';
import type { FakeDevice } from '../fakes/fakeDevice';

declare global {
  interface Window {
    /** Set by a browser test before the app starts. */
    testOptions?: { serverUrl: string; deviceState: Partial<DeviceState> };
    /** Set by the browser entry, for a browser test to read and control. */
    testBridge?: { device: FakeDevice; services: Services };
  }
}
