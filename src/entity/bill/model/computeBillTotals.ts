import type { BillLine, BillRecord, BillType } from '~/shared/api';
import { multiplyRate, PAISE_PER_RUPEE, scaleInteger, sumItems } from '~/shared/lib';

import { distributeDiscount } from './distributeDiscount';

type TaxedField = 'discountPaise' | 'taxablePaise' | 'cgstPaise' | 'sgstPaise' | 'igstPaise';

type PricedLine = Pick<BillLine, 'quantityMilli' | 'ratePaise' | 'gstRate' | 'isTaxInclusive'> & {
  /** Per unit, tax included. */
  mrpPaise?: number | null;
};

export type LineTotals = Pick<BillLine, TaxedField | 'amountPaise'>;

interface BillTotalsInput {
  billType: BillType;
  isInterState: boolean;
  /** At most the sum of quantity times rate. */
  discountPaise: number;
  isRoundOffEnabled: boolean;
  lines: readonly PricedLine[];
}

export type BillTotals = Pick<BillRecord, TaxedField | 'roundOffPaise' | 'totalPaise'> & {
  lines: LineTotals[];
};

/** Returns the sum of quantity times rate, before the discount and any extra tax. */
export function sumGross(lines: readonly Pick<BillLine, 'quantityMilli' | 'ratePaise'>[]): number {
  return sumItems(lines, (line) => multiplyRate(line.ratePaise, line.quantityMilli));
}

export function computeBillTotals(input: BillTotalsInput): BillTotals {
  const grossAmounts = input.lines.map((line) => multiplyRate(line.ratePaise, line.quantityMilli));
  const discounts = distributeDiscount(input.discountPaise, grossAmounts);
  const lines = input.lines.map((line, index) =>
    computeLineTotals(input, line, discounts[index] ?? 0)
  );
  const sumLines = (field: keyof LineTotals) => sumItems(lines, (line) => line[field]);
  const amountPaise = sumLines('amountPaise');
  const totalPaise = input.isRoundOffEnabled ? roundToRupee(amountPaise, input.lines) : amountPaise;
  return {
    lines,
    discountPaise: sumLines('discountPaise'),
    taxablePaise: sumLines('taxablePaise'),
    cgstPaise: sumLines('cgstPaise'),
    sgstPaise: sumLines('sgstPaise'),
    igstPaise: sumLines('igstPaise'),
    roundOffPaise: totalPaise - amountPaise,
    totalPaise,
  };
}

function computeLineTotals(
  bill: BillTotalsInput,
  line: PricedLine,
  discountPaise: number
): LineTotals {
  const netPaise = multiplyRate(line.ratePaise, line.quantityMilli) - discountPaise;
  const gstRate = bill.billType === 'GST' ? line.gstRate : 0;
  const denominator = line.isTaxInclusive ? 100 + gstRate : 100;
  // Each half is rounded on its own, so CGST always equals SGST.
  const halfTaxPaise = bill.isInterState ? 0 : scaleInteger(netPaise, gstRate, 2 * denominator);
  const igstPaise = bill.isInterState ? scaleInteger(netPaise, gstRate, denominator) : 0;
  const taxPaise = 2 * halfTaxPaise + igstPaise;
  const taxablePaise = line.isTaxInclusive ? netPaise - taxPaise : netPaise;
  return {
    discountPaise,
    taxablePaise,
    cgstPaise: halfTaxPaise,
    sgstPaise: halfTaxPaise,
    igstPaise,
    amountPaise: taxablePaise + taxPaise,
  };
}

/** Rounds to the nearest rupee, but never above a printed price or the lines' MRP. */
function roundToRupee(amountPaise: number, lines: readonly PricedLine[]): number {
  const nearestPaise = scaleInteger(amountPaise, 1, PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
  const maximumPaise = sumItems(lines, ({ mrpPaise, quantityMilli }) =>
    typeof mrpPaise === 'number' ? multiplyRate(mrpPaise, quantityMilli) : Infinity
  );
  const mustRoundDown = nearestPaise > maximumPaise || lines.some((line) => line.isTaxInclusive);
  return mustRoundDown ? amountPaise - (amountPaise % PAISE_PER_RUPEE) : nearestPaise;
}
