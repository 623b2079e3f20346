import type { BillLine } from '~/shared/api';
import { groupItems, sumItems } from '~/shared/lib';

type TaxAmounts = Pick<BillLine, 'cgstPaise' | 'sgstPaise' | 'igstPaise'>;

export type TaxGroup = Pick<BillLine, 'gstRate' | 'taxablePaise'> & TaxAmounts;

export function sumTax({ cgstPaise, sgstPaise, igstPaise }: TaxAmounts): number {
  return cgstPaise + sgstPaise + igstPaise;
}

/** Sums `lines` for each GST rate, lowest rate first, 0% included. */
export function groupTaxByRate(lines: readonly TaxGroup[]): TaxGroup[] {
  return Array.from(
    groupItems(lines, (line) => line.gstRate),
    ([gstRate, rateLines]) => ({
      gstRate,
      taxablePaise: sumItems(rateLines, (line) => line.taxablePaise),
      cgstPaise: sumItems(rateLines, (line) => line.cgstPaise),
      sgstPaise: sumItems(rateLines, (line) => line.sgstPaise),
      igstPaise: sumItems(rateLines, (line) => line.igstPaise),
    })
  ).sort((left, right) => left.gstRate - right.gstRate);
}
