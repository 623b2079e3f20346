import { useCallback, useSyncExternalStore } from 'react';

import { getCalendarDate, type CalendarDate } from '~/shared/lib';
import { useServices } from '~/shared/services';

const POLL_INTERVAL_MILLISECONDS = 60_000;

/** Returns the current date in Asia/Kolkata, and re-renders when it changes. */
export function useToday(): CalendarDate {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MILLISECONDS);
      const unsubscribe = appState.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appState]
  );
  return useSyncExternalStore(subscribe, () => getCalendarDate(clock.now()));
}
