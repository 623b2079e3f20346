import { useState } from 'react';

import { useAuthController } from '~/entity/auth';
import { ApiError } from '~/shared/api';
import { useServices } from '~/shared/services';

export interface SentCode {
  phone: string;
  /** The timestamp from which a new code may be requested. */
  resendAt: number;
}

/** The state of the two steps. An `ApiError` is kept in `error`; any other error is rethrown. */
export function useSignIn() {
  const controller = useAuthController();
  const { clock, haptics } = useServices();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [lastPhone, setLastPhone] = useState<string | null>(null);
  const [error, setError] = useState<ApiError | null>(null);

  function recordError(cause: unknown): ApiError {
    if (!(cause instanceof ApiError)) throw cause;
    haptics.playFeedback('error');
    setError(cause);
    return cause;
  }

  function showCodeStep(phone: string, resendAfterSeconds: number) {
    setLastPhone(phone);
    setSentCode({ phone, resendAt: clock.now() + resendAfterSeconds * 1000 });
  }

  /** Resolves with whether a new code was sent. */
  async function requestCode(phone: string): Promise<boolean> {
    setError(null);
    try {
      showCodeStep(phone, (await controller.requestCode(phone)).resendAfterSeconds);
      return true;
    } catch (cause) {
      // The code that was sent a moment ago is still valid.
      const isRecentlySent = cause instanceof ApiError && cause.code === 'resend_too_soon';
      if (isRecentlySent) showCodeStep(phone, cause.details.retryAfterSeconds ?? 0);
      else recordError(cause);
      return false;
    }
  }

  /** Resolves with the error, or with null when the user is signed in. */
  async function verifyCode(phone: string, code: string): Promise<ApiError | null> {
    setError(null);
    return controller.verifyCode(phone, code).then(() => null, recordError);
  }

  function changeNumber() {
    setSentCode(null);
    setError(null);
  }

  return { sentCode, lastPhone, error, requestCode, verifyCode, changeNumber };
}

export type SignInFlow = ReturnType<typeof useSignIn>;
