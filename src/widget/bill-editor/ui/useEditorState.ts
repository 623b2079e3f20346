import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DraftEditor, EditorState } from '../api/DraftEditor';

/** Re-renders only when the result of `select` changes, compared shallowly. */
export function useEditorState<Value>(
  editor: DraftEditor,
  select: (state: EditorState) => Value
): Value {
  return useStore(editor.state, useShallow(select));
}
