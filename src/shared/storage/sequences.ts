import type { SyncRecord } from '~/shared/api';

import { isNumberedRecord, type NumberedRecord } from './records';

/** The highest number used so far in each series of bills or credit notes. */
export type Sequences = Readonly<Record<string, number>>;

export function getSeriesKey(type: NumberedRecord['type'], deviceLetter: string): string {
  return `${type}/${deviceLetter}`;
}

export function advanceSequences(sequences: Sequences, records: readonly SyncRecord[]): Sequences {
  const advanced = { ...sequences };
  for (const record of records.filter(isNumberedRecord)) {
    const seriesKey = getSeriesKey(record.type, record.deviceLetter);
    advanced[seriesKey] = Math.max(advanced[seriesKey] ?? 0, record.sequence);
  }
  return advanced;
}
