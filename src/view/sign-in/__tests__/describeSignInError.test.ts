import { ApiError } from '~/shared/api';
import { createTranslator } from '~/shared/i18n/core';

import { messages } from '../locales';
import { describeSignInError } from '../model/describeSignInError';

const t = createTranslator(messages, 'en');

describe('describeSignInError', () => {
  it.each([
    ['code_incorrect', { remainingAttempts: 2 }, '2 tries left'],
    ['code_incorrect', { remainingAttempts: 0 }, 'No tries left'],
    ['code_expired', {}, 'expired'],
    ['rate_limited', { retryAfterSeconds: 61 }, 'in 2 minutes'],
    ['timeout', {}, 'No reply in 15 seconds'],
    ['sms_send_failed', {}, 'SMS could not be sent'],
    ['service_unavailable', {}, 'Could not sign in'],
  ] as const)('describes %s with %j', (code, details, expectedText) => {
    const error = new ApiError('POST /auth/otp/verify', code, details);
    expect(describeSignInError(error, t)).toContain(expectedText);
  });
});
