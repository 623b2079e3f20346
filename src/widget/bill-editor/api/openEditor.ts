import { readBill, type BillKey } from '~/entity/bill/core';
import {
  copyBill,
  createDraft,
  readDraft,
  setCustomer,
  type BillDraft,
} from '~/entity/bill-draft/core';
import type { ShopStore } from '~/shared/storage/core';

import { DraftEditor } from './DraftEditor';

export interface EditorRequest {
  customerId?: string;
  billToCopy?: BillKey;
}

export interface OpenedEditor {
  editor: DraftEditor;
  /** The id of the unfinished draft that was found, if any. */
  restoredDraftId: string | null;
  /** The requested draft, when applying it would discard the unfinished one. */
  conflictingDraft: BillDraft | null;
}

/** One editor for each store: the navigation stack can hold the New bill screen twice. */
const editorsByStore = new WeakMap<ShopStore, DraftEditor>();

async function createRequestedDraft(
  { store, draft }: DraftEditor,
  { customerId, billToCopy }: EditorRequest
): Promise<BillDraft> {
  if (billToCopy) {
    const details = await readBill(store, billToCopy);
    if (!details) throw new Error(`Bill ${billToCopy.id} of ${billToCopy.date} is not stored`);
    return copyBill(store.shop, details.bill);
  }
  return setCustomer(createDraft(store.shop, draft.billType), customerId ?? null);
}

/** Applies `request`, unless an unfinished draft exists. A draft without lines is not kept. */
export async function openEditor(store: ShopStore, request: EditorRequest): Promise<OpenedEditor> {
  const editor = editorsByStore.get(store) ?? new DraftEditor(store, await readDraft(store));
  editorsByStore.set(store, editor);
  await editor.waitForSave();
  editor.resumeEditing();

  const requestedDraft = await createRequestedDraft(editor, request);
  const { id, lines, customerId } = editor.draft;
  if (lines.length === 0) {
    editor.updateDraft(() => requestedDraft);
    return { editor, restoredDraftId: null, conflictingDraft: null };
  }
  const hasConflict =
    request.billToCopy !== undefined || (request.customerId ?? customerId) !== customerId;
  return { editor, restoredDraftId: id, conflictingDraft: hasConflict ? requestedDraft : null };
}
