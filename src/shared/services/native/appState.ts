import { AppState } from 'react-native';

import type { AppStateMonitor } from '../core';

export const appState: AppStateMonitor = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};
