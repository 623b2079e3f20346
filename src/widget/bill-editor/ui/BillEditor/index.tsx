import { useState } from 'react';

import { billMessages } from '~/entity/bill';
import type { BillRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { Button, requestConfirmation, Screen } from '~/shared/ui';

import { messages } from '../../locales';
import type { SheetName } from '../../model/editorSheets';
import type { OpenedEditor } from '../../api/openEditor';
import { BillOptions } from '../BillOptions';
import { BillTypeSelector } from '../BillTypeSelector';
import { CustomerCard } from '../CustomerCard';
import { DraftNotices } from '../DraftNotices';
import { EditorFooter } from '../EditorFooter';
import { BillIssueNotices } from '../BillIssueNotices';
import { EditorSheets } from '../EditorSheets';
import { LineList } from '../LineList';
import { ProductSuggestions } from '../ProductSuggestions';
import { useDraftConflict } from '../useDraftConflict';
import { useEditorRefresh } from '../useEditorRefresh';
import { useEditorState } from '../useEditorState';
import { useScrollToNewLine } from '../useScrollToNewLine';

interface BillEditorProps {
  openedEditor: OpenedEditor;
  onSaved: (bill: BillRecord) => void;
}

/** Each part selects its own state, so a keystroke re-renders only its line and the footer. */
export function BillEditor({ openedEditor, onSaved }: BillEditorProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { editor, restoredDraftId } = openedEditor;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const lineCount = useEditorState(editor, ({ draft }) => draft.lines.length);
  const hasLines = lineCount > 0;
  const scrollRef = useScrollToNewLine(lineCount);
  const editorProps = { editor, onOpenSheet: setSheetName };
  useEditorRefresh(editor);
  useDraftConflict(openedEditor);

  async function confirmClear() {
    const isConfirmed = await requestConfirmation({
      title: t('clearTitle'),
      message: t('clearMessage'),
      confirmLabel: t('clearBill'),
      isDestructive: true,
    });
    if (isConfirmed) editor.clearDraft();
  }

  return (
    <>
      <Screen
        scrollRef={scrollRef}
        title={translateBill('newBill')}
        actions={
          hasLines && (
            <Button
              variant="text"
              className="mr-2"
              label={t('clear')}
              accessibilityLabel={t('clearBill')}
              onPress={() => void confirmClear()}
            />
          )
        }
        footer={hasLines && <EditorFooter {...editorProps} onSaved={onSaved} />}>
        <DraftNotices editor={editor} restoredDraftId={restoredDraftId} />
        <CustomerCard {...editorProps} />
        <BillTypeSelector editor={editor} />
        {hasLines ? (
          <>
            <LineList {...editorProps} />
            <BillOptions {...editorProps} />
            <BillIssueNotices {...editorProps} />
          </>
        ) : (
          <ProductSuggestions {...editorProps} />
        )}
      </Screen>
      <EditorSheets editor={editor} sheetName={sheetName} onClose={() => setSheetName(null)} />
    </>
  );
}
