import { setCustomer } from '~/entity/bill-draft/core';
import { CustomerPickerSheet } from '~/entity/customer';

import type { SheetName } from '../../model/editorSheets';
import { BuyerDetailsSheet } from '../BuyerDetailsSheet';
import { DiscountSheet } from '../DiscountSheet';
import type { EditorSheetProps } from '../../model/EditorProps';
import { PaymentSheet } from '../PaymentSheet';
import { ProductPickerSheet } from '../ProductPickerSheet';

/** A sheet with a form is mounted only while it is open, so that it starts from the draft. */
export function EditorSheets({
  sheetName,
  ...sheetProps
}: EditorSheetProps & { sheetName: SheetName | null }) {
  const { editor, onClose } = sheetProps;
  return (
    <>
      <CustomerPickerSheet
        isOpen={sheetName === 'customer'}
        onClose={onClose}
        onSelect={({ id }) => editor.updateDraft((draft) => setCustomer(draft, id))}
        onSelectWalkIn={() => editor.updateDraft((draft) => setCustomer(draft, null))}
      />
      {sheetName === 'product' && <ProductPickerSheet {...sheetProps} />}
      {sheetName === 'discount' && <DiscountSheet {...sheetProps} />}
      {sheetName === 'buyerDetails' && <BuyerDetailsSheet {...sheetProps} />}
      {sheetName === 'payment' && <PaymentSheet {...sheetProps} />}
    </>
  );
}
