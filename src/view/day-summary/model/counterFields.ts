/** The amounts of `CounterTotals` in display order. Each is also a message key. */
export const COUNTER_FIELDS = [
  'salesPaise',
  'creditGivenPaise',
  'upiReceivedPaise',
  'upiRefundsPaise',
  'cashReceivedPaise',
  'cashRefundsPaise',
] as const;
