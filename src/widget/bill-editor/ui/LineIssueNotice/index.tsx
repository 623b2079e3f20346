import {
  splitLine,
  type BillDraft,
  type DraftLine,
  type LineIssue,
} from '~/entity/bill-draft/core';
import { useInventory } from '~/entity/product';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';
import { describeLineIssue } from '../../model/describeIssue';
import type { DraftEditor } from '../../api/DraftEditor';
import { useEditorState } from '../useEditorState';

interface LineIssueNoticeProps {
  editor: DraftEditor;
  line: DraftLine;
  issue: LineIssue;
}

/** Offers the other batches when they can supply what the line's batch cannot. */
export function LineIssueNotice({ editor, line, issue }: LineIssueNoticeProps) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const stock = useInventory().productsById.get(line.productId);
  const isBatchIssue = issue === 'insufficientStock' || issue === 'batchExpired';

  function createSplitDraft(draft: BillDraft) {
    return isBatchIssue && stock ? splitLine(draft, line, stock) : null;
  }

  const { message, canSplit } = useEditorState(editor, ({ draft, evaluation }) => ({
    message: describeLineIssue(evaluation, line.id, language),
    canSplit: createSplitDraft(draft) !== null,
  }));
  if (message === null) return null;
  if (!canSplit) return <Notice tone="danger" message={message} />;
  return (
    <Notice
      tone="warning"
      message={message}
      actionLabel={t('splitLine')}
      onPress={() => editor.updateDraft(createSplitDraft)}
    />
  );
}
