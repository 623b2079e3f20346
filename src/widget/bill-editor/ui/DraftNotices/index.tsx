import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';
import { messages } from '../../locales';
import type { OpenedEditor } from '../../api/openEditor';
import { useEditorState } from '../useEditorState';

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
