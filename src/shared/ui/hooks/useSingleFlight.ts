import { useRef, useState } from 'react';

import { commonMessages, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';

import { useToast } from '../Toast/useToast';

/**
 * Wraps `action` so that calls are ignored while its promise is pending. A rejection is reported
 * and shown as a toast with `errorMessage`. Returns the wrapper and whether it is pending.
 */
export function useSingleFlight<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
  errorMessage?: string
): [runAction: (...parameters: Parameters) => Promise<void>, isPending: boolean] {
  const t = useTranslation(commonMessages);
  const { crashReporter } = useServices();
  const { showError } = useToast();
  // State updates are batched, so only a ref blocks a second tap within the same frame.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...parameters: Parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const result = action(...parameters);
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      crashReporter.captureException(error);
      showError(errorMessage ?? t('actionFailed'));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
