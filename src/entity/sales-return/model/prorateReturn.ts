import type { BillLine, BillRecord, SalesReturnLine, SalesReturnRecord } from '~/shared/api';
import { scaleInteger, sumItems } from '~/shared/lib';

export type ReturnTotals = Pick<SalesReturnRecord, 'lines' | 'roundOffPaise' | 'totalPaise'>;

type BilledTotals = Pick<BillRecord, 'lines' | 'roundOffPaise'>;
type CreditedField = 'taxablePaise' | 'cgstPaise' | 'sgstPaise' | 'igstPaise';

function listReturnedLines(returns: readonly ReturnTotals[], lineIndex: number): SalesReturnLine[] {
  return returns.flatMap(({ lines }) => lines.filter((line) => line.lineIndex === lineIndex));
}

/** Returns sold minus returned for each bill line; negative where more was returned than sold. */
export function listRemainingQuantities(
  bill: BilledTotals,
  returns: readonly ReturnTotals[]
): number[] {
  return bill.lines.map(
    ({ quantityMilli }, lineIndex) =>
      quantityMilli - sumItems(listReturnedLines(returns, lineIndex), (line) => line.quantityMilli)
  );
}

export function isOverReturned(bill: BilledTotals, returns: readonly ReturnTotals[]): boolean {
  return listRemainingQuantities(bill, returns).some((remainingMilli) => remainingMilli < 0);
}

function prorateLine(
  billLine: BillLine,
  lineIndex: number,
  quantityMilli: number,
  previousLines: SalesReturnLine[]
): SalesReturnLine {
  const returnedMilli = quantityMilli + sumItems(previousLines, (line) => line.quantityMilli);
  // Concurrent offline returns each round on their own, and can be a paisa ahead of the target.
  const computeCredit = (field: CreditedField) =>
    Math.max(
      scaleInteger(billLine[field], returnedMilli, billLine.quantityMilli) -
        sumItems(previousLines, (line) => line[field]),
      0
    );
  const credits = {
    taxablePaise: computeCredit('taxablePaise'),
    cgstPaise: computeCredit('cgstPaise'),
    sgstPaise: computeCredit('sgstPaise'),
    igstPaise: computeCredit('igstPaise'),
  };
  const { productId, batchId } = billLine;
  const amountPaise = sumItems(Object.values(credits), (paise) => paise);
  return { lineIndex, productId, batchId, quantityMilli, ...credits, amountPaise };
}

/**
 * Prorates cumulatively, so that returning everything in any steps credits exactly what was billed.
 * `quantitiesMilli` is indexed like the bill's lines. Throws if one exceeds the remaining quantity.
 */
export function prorateReturn(
  bill: BilledTotals,
  previousReturns: readonly ReturnTotals[],
  quantitiesMilli: readonly number[]
): ReturnTotals {
  const remainingQuantities = listRemainingQuantities(bill, previousReturns);
  const lines = bill.lines.flatMap((billLine, lineIndex) => {
    const quantityMilli = quantitiesMilli[lineIndex] ?? 0;
    const remainingMilli = remainingQuantities[lineIndex] ?? 0;
    if (quantityMilli === 0) return [];
    if (quantityMilli > remainingMilli) {
      throw new RangeError(
        `quantityMilli ${quantityMilli} exceeds remainingMilli ${remainingMilli} at lineIndex ${lineIndex}`
      );
    }
    const previousLines = listReturnedLines(previousReturns, lineIndex);
    return [prorateLine(billLine, lineIndex, quantityMilli, previousLines)];
  });
  const completesBill = remainingQuantities.every(
    (remainingMilli, lineIndex) => remainingMilli <= (quantitiesMilli[lineIndex] ?? 0)
  );
  const roundOffPaise = completesBill && lines.length > 0 ? bill.roundOffPaise : 0;
  const totalPaise = sumItems(lines, (line) => line.amountPaise) + roundOffPaise;
  return { lines, roundOffPaise, totalPaise };
}
