import type { SaleDocument } from '~/entity/report/core';
import { compareStrings, groupItems } from '~/shared/lib';

/** Groups `documents` by the text before the sequence (`KK-O-`, `KK-O-R`), each by sequence. */
export function listSeries(documents: readonly SaleDocument[]): SaleDocument[][] {
  const groups = groupItems(
    documents,
    ({ record }) => `${record.type}/${record.number.replace(/\d+$/, '')}`
  );
  return Array.from(groups)
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, series]) =>
      series.sort((left, right) => left.record.sequence - right.record.sequence)
    );
}
