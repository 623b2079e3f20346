const MIN_RETRY_DELAY_MILLISECONDS = 2000;
const MAX_RETRY_DELAY_MILLISECONDS = 300_000;

/** Exponential backoff with jitter, so that phones do not all retry together after an outage. */
export function getRetryDelay(failureCount: number): number {
  const delay = MIN_RETRY_DELAY_MILLISECONDS * 2 ** (failureCount - 1);
  return Math.min(delay, MAX_RETRY_DELAY_MILLISECONDS) * (1 - Math.random() / 2);
}
