import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../core';
import { scrubEvent } from './scrubEvent';

export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureException: () => undefined };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs, console output and the labels of touched views. The limit also
    // applies to the native SDKs, whose crash reports do not pass through beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return {
    captureException(error) {
      Sentry.captureException(error);
    },
  };
}
