import type { SaleDocument } from '~/entity/report/core';
import { groupItems, parseGstin } from '~/shared/lib';

import { listSeries } from './listSeries';
import type { GstLine } from './gstLines';

type FilingProblemKind =
  'missingHsn' | 'invalidBuyerGstin' | 'differentSellerGstin' | 'duplicateNumber' | 'numberGap';

export interface FilingProblem {
  kind: FilingProblemKind;
  /** Set for `missingHsn`, which is reported for each product. */
  product?: { id: string; name: string };
  documents: SaleDocument[];
}

function listLineDocuments(lines: readonly GstLine[]): SaleDocument[] {
  return Array.from(new Set(lines.map(({ saleDocument }) => saleDocument)));
}

function findMissingHsn(lines: readonly GstLine[]): FilingProblem[] {
  const linesWithoutHsn = lines.filter(({ hsn }) => hsn === null);
  const linesByProductId = groupItems(linesWithoutHsn, ({ productId }) => productId);
  return Array.from(linesByProductId, ([id, productLines]) => ({
    kind: 'missingHsn',
    product: { id, name: productLines[0]?.name ?? '' },
    documents: listLineDocuments(productLines),
  }));
}

function hasInvalidBuyerGstin({ bill: { buyer, seller } }: SaleDocument): boolean {
  if (!buyer?.gstin) return false;
  return parseGstin(buyer.gstin) === null || buyer.gstin === seller.gstin;
}

function findDuplicateNumbers(documents: readonly SaleDocument[]): SaleDocument[] {
  const groups = groupItems(documents, ({ record }) => record.number);
  return Array.from(groups.values()).flatMap((group) => (group.length > 1 ? group : []));
}

/** Returns the documents whose predecessor in their series is absent from the period. */
function findNumberGaps(documents: readonly SaleDocument[]): SaleDocument[] {
  return listSeries(documents).flatMap((series) =>
    series.filter(({ record }, index) => {
      const previousRecord = series[index - 1]?.record;
      return previousRecord !== undefined && record.sequence > previousRecord.sequence + 1;
    })
  );
}

/** Lists what the portal would refuse or an accountant must explain, with the documents. */
export function findFilingProblems(
  documents: readonly SaleDocument[],
  lines: readonly GstLine[],
  shopGstin: string | null
): FilingProblem[] {
  const gstDocuments = listLineDocuments(lines);
  const problems: FilingProblem[] = [
    ...findMissingHsn(lines),
    { kind: 'invalidBuyerGstin', documents: gstDocuments.filter(hasInvalidBuyerGstin) },
    {
      kind: 'differentSellerGstin',
      documents: gstDocuments.filter(({ bill }) => bill.seller.gstin !== shopGstin),
    },
    { kind: 'duplicateNumber', documents: findDuplicateNumbers(gstDocuments) },
    { kind: 'numberGap', documents: findNumberGaps(documents) },
  ];
  return problems.filter((problem) => problem.documents.length > 0);
}
