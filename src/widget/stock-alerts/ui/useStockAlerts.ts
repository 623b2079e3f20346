import { useEffect, useMemo } from 'react';

import { useActiveShop } from '~/entity/auth';
import { useServices } from '~/shared/services';
import { useToday } from '~/shared/ui';

import { createAlertChecker } from '../api/createAlertChecker';

/** Checks the alerts at start-up, on a new day, and after each save and pull. */
export function useStockAlerts(): void {
  const { store } = useActiveShop();
  const { notifier, crashReporter } = useServices();
  const today = useToday();
  const checkAlerts = useMemo(() => createAlertChecker(store, notifier), [store, notifier]);

  useEffect(() => {
    function runCheck() {
      checkAlerts().catch((error: unknown) => crashReporter.captureException(error));
    }
    runCheck();
    return store.subscribe(runCheck);
  }, [store, checkAlerts, crashReporter, today]);
}
