import type { DocumentLine, SaleDocument } from '~/entity/report/core';
import type { BillRecord } from '~/shared/api';
import { createFormatter } from '~/shared/i18n/core';
import { getOrCreate } from '~/shared/lib';

/** An inter-state bill to an unregistered buyer is listed on its own above ₹1,00,000. */
const B2CL_THRESHOLD_PAISE = 10_000_000;

const englishFormatter = createFormatter('en');

export type SupplyKind = 'b2b' | 'b2cl' | 'b2cs';

export interface GstLine extends DocumentLine {
  saleDocument: SaleDocument;
  /** A credit note has the kind of its bill. */
  supplyKind: SupplyKind;
}

function getSupplyKind({ buyer, isInterState, totalPaise }: BillRecord): SupplyKind {
  if (buyer?.gstin) return 'b2b';
  return isInterState && totalPaise > B2CL_THRESHOLD_PAISE ? 'b2cl' : 'b2cs';
}

export function getSupplyStateCode({ buyer, seller }: BillRecord): string {
  return buyer?.stateCode ?? seller.stateCode;
}

const placeOfSupplyByStateCode = new Map<string, string>();

/** Returns the place of supply as the return writes it: `27-Maharashtra`. */
export function formatPlaceOfSupply(bill: BillRecord): string {
  const stateCode = getSupplyStateCode(bill);
  return getOrCreate(
    placeOfSupplyByStateCode,
    stateCode,
    () => `${stateCode}-${englishFormatter.formatState(stateCode)}`
  );
}

/**
 * Returns the lines of uncancelled GST bills and of their credit notes. A line that was billed without an
 * HSN takes it from `getProductHsn`, because a bill cannot be edited.
 */
export function listGstLines(
  documents: readonly SaleDocument[],
  getProductHsn: (productId: string) => string | null
): GstLine[] {
  return documents
    .filter(({ bill, isCancelled }) => bill.billType === 'GST' && !isCancelled)
    .flatMap((saleDocument) => {
      const supplyKind = getSupplyKind(saleDocument.bill);
      return saleDocument.lines.map((line) => ({
        ...line,
        hsn: line.hsn ?? getProductHsn(line.productId),
        saleDocument,
        supplyKind,
      }));
    });
}
