import { useState } from 'react';

import {
  findTable,
  listMissingFields,
  previewImport,
  type ImportKind,
  type ImportRow,
  type ImportTable,
} from '~/entity/data-import';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { yieldToEventLoop } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { assertFileSize, readSpreadsheet, SpreadsheetError } from '~/shared/spreadsheet';
import { useShopStore } from '~/shared/storage';
import { useCancellableTask } from '~/shared/ui';

import { messages } from '../locales';

/** Android reports a CSV file under many types, so the picker does not filter. */
const ANY_MIME_TYPE = '*/*';

export interface ImportFile {
  name: string;
  table: ImportTable;
  /** Empty while a required column is not chosen. */
  rows: ImportRow[];
}

export function useImportFile(kind: ImportKind) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const store = useShopStore();
  const { files } = useServices();
  const runTask = useCancellableTask();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [refusal, setRefusal] = useState<SpreadsheetError | null>(null);

  async function previewTable(name: string, readTable: () => ImportTable | Promise<ImportTable>) {
    const previewedFile = await runTask(t('checking'), async (task) => {
      // Yields so that the progress dialog renders before the file is parsed.
      await yieldToEventLoop();
      const table = await readTable();
      const isMapped = listMissingFields(table).length === 0;
      return {
        name,
        table,
        rows: isMapped ? await previewImport(store, table, language, task) : [],
      };
    });
    if (previewedFile) setFile(previewedFile);
  }

  async function chooseFile() {
    const pickedFile = await files.pickFile([ANY_MIME_TYPE]);
    if (!pickedFile) return;
    setFile(null);
    setRefusal(null);
    try {
      assertFileSize(pickedFile.sizeBytes);
      await previewTable(pickedFile.name, async () =>
        findTable(kind, readSpreadsheet(await files.readBytes(pickedFile.uri)))
      );
    } catch (error) {
      if (!(error instanceof SpreadsheetError)) throw error;
      setRefusal(error);
    }
  }

  return { file, refusal, chooseFile, previewTable };
}
