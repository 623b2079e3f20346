import type { ApiError } from '~/shared/api';
import type { TranslatorOf } from '~/shared/i18n/core';

import type { messages } from '../locales';

export function describeSignInError(
  { code, details }: ApiError,
  t: TranslatorOf<typeof messages>
): string {
  switch (code) {
    case 'code_incorrect':
      return details.remainingAttempts
        ? t('codeIncorrect', { count: details.remainingAttempts })
        : t('attemptsExhausted');
    case 'code_attempts_exhausted':
      return t('attemptsExhausted');
    case 'code_expired':
      return t('codeExpired');
    case 'rate_limited':
    case 'resend_too_soon':
      return t('rateLimited', { count: Math.ceil((details.retryAfterSeconds ?? 60) / 60) });
    case 'sms_send_failed':
      return t('smsFailed');
    case 'network_unreachable':
      return t('unreachable');
    case 'timeout':
      return t('timeout');
    default:
      return t('failed');
  }
}
