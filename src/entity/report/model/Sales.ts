import type { Period } from './period';

/** Amounts are net of returns and without cancelled bills. */
export interface Sales {
  period: Period;
  billCount: number;
  gstPaise: number;
  nonGstPaise: number;
  returnsPaise: number;
  netPaise: number;
}

export function hasSales({ billCount, returnsPaise }: Sales): boolean {
  return billCount > 0 || returnsPaise !== 0;
}
