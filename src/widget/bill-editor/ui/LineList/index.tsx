import { View } from 'react-native';

import { AddProductButton } from '../AddProductButton';
import type { EditorProps } from '../../model/EditorProps';
import { LineRow } from '../LineRow';
import { useEditorState } from '../useEditorState';

export function LineList({ editor, onOpenSheet }: EditorProps) {
  const lineIds = useEditorState(editor, ({ draft }) => draft.lines.map(({ id }) => id));
  return (
    <View className="gap-2">
      {lineIds.map((lineId) => (
        <LineRow key={lineId} editor={editor} lineId={lineId} />
      ))}
      <View className="pt-1">
        <AddProductButton onOpenSheet={onOpenSheet} />
      </View>
    </View>
  );
}
