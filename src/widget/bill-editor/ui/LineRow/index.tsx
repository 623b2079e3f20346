import { memo, useState } from 'react';
import { View } from 'react-native';

import { removeLine, updateLine, type DraftLine } from '~/entity/bill-draft/core';
import { useTranslation } from '~/shared/i18n';
import { IconButton, Stepper } from '~/shared/ui';

import { messages } from '../../locales';
import type { DraftEditor } from '../../api/DraftEditor';
import { selectLine } from '../../model/selectLine';
import { BatchSheet } from '../BatchSheet';
import { LineHeader } from '../LineHeader';
import { LineIssueNotice } from '../LineIssueNotice';
import { RateInput } from '../RateInput';
import { useEditorState } from '../useEditorState';

interface LineRowProps {
  editor: DraftEditor;
  lineId: string;
}

export const LineRow = memo(function LineRow({ editor, lineId }: LineRowProps) {
  const t = useTranslation(messages);
  const [isBatchSheetOpen, setIsBatchSheetOpen] = useState(false);
  const selectedLine = useEditorState(editor, (state) => selectLine(state, lineId));
  if (selectedLine === null) return null;
  const { line, product, issue } = selectedLine;
  const { name } = product;

  function changeLine(changes: Partial<DraftLine>) {
    editor.updateDraft((draft) => updateLine(draft, lineId, changes));
  }

  return (
    <View className="gap-1.5 border-b border-border pb-3">
      <LineHeader selectedLine={selectedLine} onPress={() => setIsBatchSheetOpen(true)} />
      <View className="-mr-3 flex-row items-center">
        <Stepper
          accessibilityLabel={t('quantityOf', { name })}
          value={line.quantityText}
          isInvalid={issue === 'invalidQuantity' || issue === 'insufficientStock'}
          onChangeText={(quantityText) => changeLine({ quantityText })}
        />
        <RateInput
          product={product}
          value={line.rateText}
          isInvalid={issue === 'invalidRate' || issue === 'aboveMrp'}
          onChangeText={(rateText) => changeLine({ rateText })}
        />
        <IconButton
          icon="trash-outline"
          color="secondary"
          accessibilityLabel={t('removeLine', { name })}
          onPress={() => editor.updateDraft((draft) => removeLine(draft, lineId))}
        />
      </View>
      {issue && <LineIssueNotice editor={editor} line={line} issue={issue} />}
      {isBatchSheetOpen && (
        <BatchSheet
          product={product}
          batchId={line.batchId}
          onSelect={(batchId) => changeLine({ batchId })}
          onClose={() => setIsBatchSheetOpen(false)}
        />
      )}
    </View>
  );
});
