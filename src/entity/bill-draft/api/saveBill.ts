import { createBillRecord, type BillKey } from '~/entity/bill/core';
import type { BillRecord, PaymentRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import { filterRecordsByType, type RecordInput, type ShopStore } from '~/shared/storage/core';

import type { BillDraft } from '../model/BillDraft';
import { evaluateDraft, type DraftEvaluation } from './evaluateDraft';
import { findSavedBill, writeSaveAttempt } from './saveAttempt';

export class InvalidDraftError extends Error {
  constructor(readonly evaluation: DraftEvaluation) {
    const issues = [...evaluation.lineIssues.values(), ...evaluation.billIssues];
    super(`Bill draft has issues: ${issues.join(', ')}`);
    this.name = 'InvalidDraftError';
  }
}

function createRecords(store: ShopStore, draft: BillDraft, key: BillKey): RecordInput[] {
  const evaluation = evaluateDraft(store, draft);
  if (evaluation.lineIssues.size > 0 || evaluation.billIssues.length > 0) {
    throw new InvalidDraftError(evaluation);
  }
  const customerId = evaluation.customer?.id ?? null;
  const bill = createBillRecord(evaluation.sale, {
    ...key,
    customerId,
    deviceLetter: store.session.deviceLetter,
    sequence: store.getNextSequence('bill'),
    previousBalancePaise: evaluation.previousBalancePaise,
  });
  const payments = (['cash', 'upi'] as const)
    .filter((mode) => evaluation.paiseByMode[mode] > 0)
    .map((mode): RecordInput<PaymentRecord> => ({
      type: 'payment',
      id: createId(),
      date: key.date,
      billId: key.id,
      customerId,
      mode,
      amountPaise: evaluation.paiseByMode[mode],
      upiReference: mode === 'upi' ? draft.payment.upiReference : null,
    }));
  return [bill, ...payments];
}

/**
 * Validates `draft` and commits its bill and payments as one write. Saving the same draft again
 * returns the same bill. Rejects with `InvalidDraftError` when a rule is broken.
 */
export async function saveBill(store: ShopStore, draft: BillDraft): Promise<BillRecord> {
  const records = await store.save(async () => {
    if (await findSavedBill(store, draft.id)) return [];
    const key = { id: draft.id, date: draft.date ?? store.getToday() };
    const inputs = createRecords(store, draft, key);
    await writeSaveAttempt(store, key);
    return inputs;
  });
  const bill = filterRecordsByType(records, 'bill')[0] ?? (await findSavedBill(store, draft.id));
  if (!bill) throw new Error(`Bill ${draft.id} is not stored after its save`);
  return bill;
}
