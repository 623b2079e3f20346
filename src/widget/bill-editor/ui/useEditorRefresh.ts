import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useToday } from '~/shared/ui';

import type { DraftEditor } from '../api/DraftEditor';

/** Keeps the evaluation current across pulls, midnight and visits to other screens. */
export function useEditorRefresh(editor: DraftEditor): void {
  const today = useToday();
  useEffect(() => editor.refreshEvaluation(), [editor, today]);
  useFocusEffect(
    useCallback(() => {
      editor.resumeEditing();
      return editor.store.subscribe(() => editor.refreshEvaluation());
    }, [editor])
  );
}
