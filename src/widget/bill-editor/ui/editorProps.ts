import type { BillIssue } from '~/entity/bill-draft/core';

import type { DraftEditor } from '../model/DraftEditor';

export type SheetName = 'customer' | 'product' | 'discount' | 'buyerDetails' | 'payment';

/** Passed as props, not as a React context, because sheets render in a portal. */
export interface EditorProps {
  editor: DraftEditor;
  onOpenSheet: (name: SheetName) => void;
}

export interface EditorSheetProps {
  editor: DraftEditor;
  onClose: () => void;
}

/** The sheet in which the user corrects an issue. */
export const SHEETS_BY_ISSUE: Partial<Record<BillIssue, SheetName>> = {
  discountTooLarge: 'discount',
  overpaid: 'payment',
  walkInUnpaid: 'customer',
  missingBuyerDetails: 'buyerDetails',
};
