import type { BillIssue } from '~/entity/bill-draft/core';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';
import { describeBillIssue } from '../../model/describeIssue';
import type { OpenedEditor } from '../../model/openEditor';
import { SHEETS_BY_ISSUE, type EditorProps } from '../editorProps';
import { useEditorState } from '../useEditorState';

/** `BillTypeSelector` shows these under the control that causes them. */
const BILL_TYPE_ISSUES: BillIssue[] = ['compositionShop', 'missingGstin'];

export function DraftNotices({
  editor,
  restoredDraftId,
}: Pick<OpenedEditor, 'editor' | 'restoredDraftId'>) {
  const t = useTranslation(messages);
  const { isRestored, hasWriteFailed } = useEditorState(editor, ({ draft, hasWriteFailed }) => ({
    isRestored: draft.id === restoredDraftId,
    hasWriteFailed,
  }));
  if (hasWriteFailed) return <Notice tone="danger" message={t('draftWriteFailed')} />;
  return isRestored ? <Notice icon="time-outline" message={t('draftRestored')} /> : null;
}

export function BillIssueNotices({ editor, onOpenSheet }: EditorProps) {
  const language = useLanguage();
  const issues = useEditorState(editor, ({ evaluation }) =>
    evaluation.billIssues.filter((issue) => !BILL_TYPE_ISSUES.includes(issue))
  );
  return issues.map((issue) => {
    const sheetName = SHEETS_BY_ISSUE[issue];
    return (
      <Notice
        key={issue}
        tone="danger"
        message={describeBillIssue(issue, language)}
        onPress={sheetName && (() => onOpenSheet(sheetName))}
      />
    );
  });
}
