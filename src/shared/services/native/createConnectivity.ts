import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../core';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a third-party host; sync detects an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));

  return {
    isOnline: () => isOnlineStore.getState(),
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
