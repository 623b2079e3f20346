import type { DraftEditor } from '../api/DraftEditor';
import type { SheetName } from './editorSheets';

/** Passed as props, not as a React context, because sheets render in a portal. */
export interface EditorProps {
  editor: DraftEditor;
  onOpenSheet: (name: SheetName) => void;
}

export interface EditorSheetProps {
  editor: DraftEditor;
  onClose: () => void;
}
