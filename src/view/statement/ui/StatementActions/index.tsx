import { createBuyer } from '~/entity/bill';
import { createStatementDocument, readPrintOptions, type Statement } from '~/entity/document';
import type { CustomerRecord } from '~/shared/api';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { DocumentActions } from '~/widget/bill-actions';

interface StatementActionsProps {
  statement: Statement;
  customer: CustomerRecord;
}

export function StatementActions({ statement, customer }: StatementActionsProps) {
  const { files } = useServices();
  const store = useShopStore();

  async function readDocument() {
    const seller = store.shop;
    const parties = { seller, buyer: createBuyer(customer, seller) };
    return createStatementDocument(
      statement,
      parties,
      await readPrintOptions(store, files, seller)
    );
  }

  return <DocumentActions readDocument={readDocument} phone={customer.phone} />;
}
