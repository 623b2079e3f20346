import { InvalidDraftError } from '~/entity/bill-draft/core';
import type { BillRecord } from '~/shared/api';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { useSingleFlight, useToast } from '~/shared/ui';

import { messages } from '../locales';
import { describeFirstIssue } from '../model/describeIssue';
import type { EditorProps } from '../model/EditorProps';
import { SHEETS_BY_ISSUE } from '../model/editorSheets';

export interface SaveDraftProps extends EditorProps {
  onSaved: (bill: BillRecord) => void;
}

/** Returns a function that saves the draft, or names its first issue and opens the sheet for it. */
export function useSaveDraft({ editor, onOpenSheet, onSaved }: SaveDraftProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const language = useLanguage();
  const { showSuccess, showError } = useToast();

  function reportIssue({ evaluation }: InvalidDraftError) {
    showError(describeFirstIssue(evaluation, language));
    const [issue] = evaluation.billIssues;
    const sheetName = issue && SHEETS_BY_ISSUE[issue];
    if (sheetName && evaluation.lineIssues.size === 0) onOpenSheet(sheetName);
  }

  const [saveDraft] = useSingleFlight(async () => {
    try {
      const bill = await editor.saveDraft();
      if (bill === null) return;
      showSuccess(t('billSaved', { number: bill.number }));
      onSaved(bill);
    } catch (error) {
      if (!(error instanceof InvalidDraftError)) throw error;
      reportIssue(error);
    }
  }, translateCommon('saveFailed'));
  return saveDraft;
}
