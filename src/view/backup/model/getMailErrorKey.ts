import { ApiError, type ApiErrorCode } from '~/shared/api';

const MESSAGE_KEYS = {
  invalid_request: 'invalidAddress',
  mail_send_failed: 'mailFailed',
  resend_too_soon: 'resendTooSoon',
  rate_limited: 'rateLimited',
  code_incorrect: 'codeIncorrect',
  code_expired: 'codeInvalid',
  code_attempts_exhausted: 'codeInvalid',
} as const;

type MessageKey = (typeof MESSAGE_KEYS)[keyof typeof MESSAGE_KEYS] | 'unreachable';

/** Rethrows an `error` that is not an `ApiError`. */
export function getMailErrorKey(error: unknown): MessageKey {
  if (!(error instanceof ApiError)) throw error;
  const keysByCode: Partial<Record<ApiErrorCode, MessageKey>> = MESSAGE_KEYS;
  return keysByCode[error.code] ?? 'unreachable';
}
