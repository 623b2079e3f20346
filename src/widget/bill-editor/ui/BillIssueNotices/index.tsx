import type { BillIssue } from '~/entity/bill-draft/core';
import { useLanguage } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

import { describeBillIssue } from '../../model/describeIssue';
import { SHEETS_BY_ISSUE } from '../../model/editorSheets';
import type { EditorProps } from '../../model/EditorProps';
import { useEditorState } from '../useEditorState';

/** `BillTypeSelector` shows these under the control that causes them. */
const BILL_TYPE_ISSUES: BillIssue[] = ['compositionShop', 'missingGstin'];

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
