import type { Report } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { yieldToEventLoop } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { Button, requestConfirmation } from '~/shared/ui';
import { writeCsvFiles } from '~/widget/report-share';

import { messages } from '../../locales';

interface ShareCsvButtonProps {
  report: Report;
  problemCount: number;
}

export function ShareCsvButton({ report, problemCount }: ShareCsvButtonProps) {
  const t = useTranslation(messages);
  const { files, share } = useServices();

  async function shareFiles() {
    const isConfirmed =
      problemCount === 0 ||
      (await requestConfirmation({
        title: t('confirmTitle'),
        message: t('confirmMessage', { count: problemCount }),
        confirmLabel: t('confirmLabel'),
      }));
    if (!isConfirmed) return;
    // Yields so that the spinner renders before the files are computed.
    await yieldToEventLoop();
    await share.shareFiles(await writeCsvFiles(files, report.fileName, report.tables));
  }

  return <Button icon="share-outline" label={t('shareCsv')} onPress={shareFiles} />;
}
