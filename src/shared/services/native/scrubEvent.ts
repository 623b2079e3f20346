import type { ErrorEvent, Exception } from '@sentry/react-native';

/** The messages of axios and of ApiError. Any other text can quote a record. */
const SAFE_MESSAGE_PATTERNS = [
  /^(Network Error|timeout of \d+ms exceeded|Request failed with status code \d{3})$/,
  /^[A-Z]+ [/a-z]+ failed: code=[a-z_]+, status=(\d{3}|none)$/,
];

function scrubException({ type, value = '', stacktrace, mechanism }: Exception): Exception {
  const isSafe = SAFE_MESSAGE_PATTERNS.some((pattern) => pattern.test(value));
  return { type, value: isSafe ? value : '[removed]', stacktrace, mechanism };
}

/** Rebuilds `event` from an allowlist, so a field that a later SDK adds is dropped by default. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, app, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: {
      os: { name: os?.name, version: os?.version },
      app: { app_version: app?.app_version },
      device: { model: device?.model, memory_size: device?.memory_size },
    },
  };
}
