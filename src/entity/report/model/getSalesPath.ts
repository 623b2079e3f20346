import type { Period } from './period';

/** Returns the route that lists the months, days or bills of `period`. */
export function getSalesPath({ kind, startDate }: Period) {
  return `/reports/sales/${kind}/${startDate}` as const;
}
