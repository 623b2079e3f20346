import { router } from 'expo-router';

import { addProduct } from '~/entity/bill-draft/core';
import type { ProductStock } from '~/entity/product';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { MAX_BILL_LINE_COUNT } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { requestConfirmation, useToast } from '~/shared/ui';

import { messages } from '../locales';
import { describeBillIssue } from '../model/describeIssue';
import type { DraftEditor } from '../api/DraftEditor';

/** Returns a function that adds a product to the draft, or tells the user why it cannot. */
export function useAddProduct(editor: DraftEditor): (stock: ProductStock) => void {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { haptics } = useServices();
  const { showError } = useToast();

  async function reportNoStock({ product, sellableBatches }: ProductStock) {
    const message = t(sellableBatches.length > 0 ? 'allStockOnBill' : 'noStock', {
      name: product.name,
    });
    if (!editor.store.isOwner) return showError(message);
    if (
      await requestConfirmation({ title: t('noStockTitle'), message, confirmLabel: t('addStock') })
    ) {
      router.navigate(`/products/${product.id}/add-stock`);
    }
  }

  return function addToDraft(stock) {
    const draft = addProduct(editor.draft, stock);
    if (draft === null) {
      void reportNoStock(stock);
    } else if (draft.lines.length > MAX_BILL_LINE_COUNT) {
      showError(describeBillIssue('tooManyLines', language));
    } else {
      haptics.playFeedback('selection');
      editor.updateDraft(() => draft);
    }
  };
}
