import { useEffect } from 'react';

import { commonMessages, createTranslator, getLanguage } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { requestConfirmation } from '~/shared/ui';

import { messages } from '../locales';
import type { OpenedEditor } from '../api/openEditor';

async function resolveConflict({ editor, conflictingDraft }: OpenedEditor): Promise<void> {
  if (conflictingDraft === null) return;
  const t = createTranslator(messages, getLanguage());
  const { sale, totals } = editor.evaluation;
  const name = sale.buyer?.name ?? createTranslator(commonMessages, getLanguage())('walkIn');
  const isConfirmed = await requestConfirmation({
    title: t('conflictTitle'),
    message: t('conflictMessage', { name, amount: formatMoney(totals.totalPaise) }),
    confirmLabel: t('startNewBill'),
    cancelLabel: t('keepDraft'),
    isDestructive: true,
  });
  if (isConfirmed) editor.updateDraft(() => conflictingDraft);
}

/** Asks before the requested draft replaces an unfinished one. */
export function useDraftConflict(openedEditor: OpenedEditor): void {
  useEffect(() => void resolveConflict(openedEditor), [openedEditor]);
}
