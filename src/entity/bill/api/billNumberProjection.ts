import { groupItems } from '~/shared/lib';
import { filterRecordsByType, type Projection } from '~/shared/storage/core';
import { billNumberIndex, getListKey } from '../model/billNumberIndex';

export const billNumberProjection: Projection = {
  tables: [],

  applyChange(transaction, { addedRecords }) {
    const references = filterRecordsByType(addedRecords, 'bill').map(
      ({ id, date, number, sequence }) => ({ id, date, number, sequence })
    );
    const referencesByKey = groupItems(references, ({ sequence }) => getListKey(sequence));
    return transaction.appendItems(billNumberIndex, referencesByKey);
  },
};
