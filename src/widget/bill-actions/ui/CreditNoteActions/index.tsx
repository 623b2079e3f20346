import { readCreditNoteDocument } from '~/entity/document';
import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';

import { getBuyerPhone } from '../../api/getBuyerPhone';
import { DocumentActions } from '../DocumentActions';

export function CreditNoteActions(records: { salesReturn: SalesReturnRecord; bill: BillRecord }) {
  const { files } = useServices();
  const store = useShopStore();
  return (
    <DocumentActions
      readDocument={() => readCreditNoteDocument(store, files, records)}
      phone={getBuyerPhone(store, records.bill)}
    />
  );
}
