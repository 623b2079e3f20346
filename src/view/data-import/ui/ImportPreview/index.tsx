import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { saveImport, type ColumnMapping, type ImportRow } from '~/entity/data-import';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  IconButton,
  List,
  OptionSheet,
  Screen,
  useCancellableTask,
  useSingleFlight,
  useToast,
} from '~/shared/ui';

import { messages } from '../../locales';
import { ImportRowItem } from '../ImportRowItem';
import { ImportSummary } from '../ImportSummary';
import type { ImportFile } from '../useImportFile';

interface ImportPreviewProps {
  file: ImportFile;
  onChooseFile: () => Promise<void>;
  onChangeMapping: (mapping: ColumnMapping) => Promise<void>;
}

function getRank({ status, problems }: ImportRow): number {
  if (status === 'invalid') return 0;
  return problems.length > 0 ? 1 : 2;
}

/** Lists errors, then warnings, then the other rows, each in the order of the file. */
function sortBySeverity(rows: ImportRow[]): ImportRow[] {
  return [...rows].sort(
    (left, right) => getRank(left) - getRank(right) || left.rowNumber - right.rowNumber
  );
}

export function ImportPreview({ file, onChooseFile, onChangeMapping }: ImportPreviewProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const runTask = useCancellableTask();
  const { showSuccess } = useToast();
  const [isTaxQuestionOpen, setIsTaxQuestionOpen] = useState(false);
  const rows = useMemo(() => sortBySeverity(file.rows), [file.rows]);
  const count = useMemo(() => rows.filter(({ status }) => status === 'new').length, [rows]);
  const { kind } = file.table;

  const [saveRows, isSaving] = useSingleFlight(async (isTaxInclusive: boolean) => {
    const isComplete = await runTask(t('saving'), (task) =>
      saveImport(store, file.rows, isTaxInclusive, task).then(() => true)
    );
    // After a cancel, the rows that were saved show as existing.
    if (!isComplete) return onChangeMapping(file.table.mapping);
    showSuccess(t('imported', { count }));
    router.dismissTo(`/${kind}`);
  });

  return (
    <Screen
      title={t(kind)}
      isScrollable={false}
      actions={
        <IconButton
          icon="folder-open-outline"
          accessibilityLabel={t('chooseAnother')}
          onPress={onChooseFile}
        />
      }
      footer={
        <Button
          label={count > 0 ? t('confirm', { count }) : t('nothingNew')}
          isDisabled={count === 0}
          isLoading={isSaving}
          onPress={() => (kind === 'products' ? setIsTaxQuestionOpen(true) : saveRows(false))}
        />
      }>
      <List
        header={<ImportSummary file={file} onChangeMapping={onChangeMapping} />}
        items={rows}
        getKey={(row) => String(row.rowNumber)}
        renderItem={(row) => <ImportRowItem row={row} />}
      />
      <OptionSheet
        isOpen={isTaxQuestionOpen}
        onClose={() => setIsTaxQuestionOpen(false)}
        title={t('taxQuestion')}
        options={[
          { value: true, label: t('taxIncluded') },
          { value: false, label: t('taxExtra') },
        ]}
        value={null}
        onChange={(isTaxInclusive) => void saveRows(isTaxInclusive)}
      />
    </Screen>
  );
}
