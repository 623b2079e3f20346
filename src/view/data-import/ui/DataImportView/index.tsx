import { useLocalSearchParams } from 'expo-router';

import { ImportPreview } from '../ImportPreview';
import { ImportStart } from '../ImportStart';
import { useImportFile } from '../useImportFile';

export function DataImportView() {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = params.kind === 'customers' ? 'customers' : 'products';
  const { file, refusal, chooseFile, previewTable } = useImportFile(kind);
  if (!file) return <ImportStart kind={kind} refusal={refusal} onChooseFile={chooseFile} />;
  return (
    <ImportPreview
      file={file}
      onChooseFile={chooseFile}
      onChangeMapping={(mapping) => previewTable(file.name, () => ({ ...file.table, mapping }))}
    />
  );
}
