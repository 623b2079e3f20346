import { useWatch } from 'react-hook-form';

import { createBatchInput, findBatch, receiptSchema, type ProductStock } from '~/entity/product';
import type { BatchRecord } from '~/shared/api';
import { useShopStore } from '~/shared/storage';
import { useZodForm } from '~/shared/ui';

/** A receipt form in which typing a known batch number fills in that batch's details. */
export function useReceiptForm({ product, batches }: ProductStock) {
  const kind = useShopStore().catalogue.category.get(product.categoryId)?.kind ?? null;
  const isExpiryExpected = kind !== null && kind !== 'fertilizer';
  const blankInput = {
    quantityMilli: '',
    batchNumber: '',
    expiryDate: { precision: isExpiryExpected ? 'month' : 'none', date: null },
    costPaise: '',
    mrpPaise: '',
    supplier: '',
    invoiceNumber: '',
  } as const;
  const form = useZodForm(receiptSchema, blankInput);
  const numberedBatches = batches.map(({ batch }) => batch).filter((batch) => batch.batchNumber);

  function findNumberedBatch(batchNumber: string): BatchRecord | undefined {
    return findBatch(numberedBatches, { batchNumber, expiryDate: null });
  }

  const existingBatch = findNumberedBatch(useWatch({ control: form.control, name: 'batchNumber' }));

  function fillBatchDetails(batchNumber: string) {
    const batch = findNumberedBatch(batchNumber);
    if (batch === existingBatch) return;
    const input = batch ? createBatchInput(batch) : blankInput;
    const options = { shouldValidate: form.formState.isSubmitted };
    form.setValue('expiryDate', input.expiryDate, options);
    form.setValue('costPaise', input.costPaise, options);
    form.setValue('mrpPaise', input.mrpPaise, options);
  }

  return { form, existingBatch, fillBatchDetails };
}
