import { addCalendarDays, type CalendarDate } from '~/shared/lib';

const NEAR_EXPIRY_DAY_COUNT = 30;

export type ExpiryState = 'valid' | 'nearExpiry' | 'expired';

/** Returns a classifier for `today` that only compares strings, for use on many batches. */
export function createExpiryClassifier(today: CalendarDate) {
  const lastNearExpiryDate = addCalendarDays(today, NEAR_EXPIRY_DAY_COUNT);
  return function classifyExpiry(expiryDate: CalendarDate | null): ExpiryState {
    if (expiryDate === null || expiryDate > lastNearExpiryDate) return 'valid';
    return expiryDate < today ? 'expired' : 'nearExpiry';
  };
}

/** A batch is sellable through its `expiryDate`, and is expired from the next day. */
export function getExpiryState(expiryDate: CalendarDate | null, today: CalendarDate): ExpiryState {
  return createExpiryClassifier(today)(expiryDate);
}
