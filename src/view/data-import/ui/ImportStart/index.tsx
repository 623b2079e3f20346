import { createTemplate, formatRefusal, type ImportKind } from '~/entity/data-import';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import type { SpreadsheetError } from '~/shared/spreadsheet';
import { Button, EmptyState, Notice, Screen } from '~/shared/ui';
import { writeWorkbookFile } from '~/widget/report-share';

import { messages } from '../../locales';

interface ImportStartProps {
  kind: ImportKind;
  refusal: SpreadsheetError | null;
  onChooseFile: () => Promise<void>;
}

export function ImportStart({ kind, refusal, onChooseFile }: ImportStartProps) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { files, share } = useServices();

  async function shareTemplate() {
    const template = createTemplate(kind, language);
    await share.shareFiles([await writeWorkbookFile(files, `sugi-${kind}`, [template])]);
  }

  return (
    <Screen title={t(kind)}>
      {refusal && <Notice tone="danger" message={formatRefusal(refusal, language)} />}
      <EmptyState icon="document-text-outline" title={t('startTitle')} message={t(`${kind}Intro`)}>
        <Button label={t('chooseFile')} icon="folder-open-outline" onPress={onChooseFile} />
        <Button label={t('shareTemplate')} variant="secondary" onPress={shareTemplate} />
      </EmptyState>
    </Screen>
  );
}
