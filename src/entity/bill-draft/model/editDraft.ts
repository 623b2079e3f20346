import type { BillDraft, DraftLine, DraftPayment } from './BillDraft';

export function updatePayment(draft: BillDraft, changes: Partial<DraftPayment>): BillDraft {
  return { ...draft, payment: { ...draft.payment, ...changes } };
}

/**
 * A walk-in pays in full. A customer starts on credit, because staff can add a forgotten payment
 * but cannot void a wrong one.
 */
export function setCustomer(draft: BillDraft, customerId: string | null): BillDraft {
  if (customerId === draft.customerId) return draft;
  const nextDraft = { ...draft, customerId, buyerDetails: null };
  if (customerId === null) return updatePayment(nextDraft, { amountPaise: null });
  return draft.customerId === null ? updatePayment(nextDraft, { amountPaise: 0 }) : nextDraft;
}

export function updateLine(
  draft: BillDraft,
  lineId: string,
  changes: Partial<Omit<DraftLine, 'id' | 'productId'>>
): BillDraft {
  const lines = draft.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line));
  return { ...draft, lines };
}

export function removeLine(draft: BillDraft, lineId: string): BillDraft {
  return { ...draft, lines: draft.lines.filter((line) => line.id !== lineId) };
}
