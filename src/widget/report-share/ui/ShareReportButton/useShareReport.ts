import type { Report } from '~/entity/report';
import { createPdf } from '~/shared/document';
import { useLanguage, useTranslation, type Language } from '~/shared/i18n';
import { yieldToEventLoop } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { useSingleFlight, useToast } from '~/shared/ui';

import { writeWorkbookFile } from '../../api/writeWorkbookFile';
import { messages } from '../../locales';
import { createReportDocument, isTooLongForPdf } from '../../model/createReportDocument';
import { createReportWorksheets } from '../../model/createReportWorksheets';

type ReportFormat = 'pdf' | 'spreadsheet';
export type CreateReport = (language: Language) => Report | Promise<Report>;

export function useShareReport(createReport: CreateReport | undefined) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const services = useServices();
  const store = useShopStore();
  const { showError } = useToast();

  async function shareReport(format: ReportFormat) {
    // Yields so that the spinner renders before the file is computed.
    await yieldToEventLoop();
    const report = await createReport?.(language);
    if (!report) return;
    if (format === 'pdf' && isTooLongForPdf(report)) return showError(t('tooLongForPdf'));
    const context = {
      shop: store.shop,
      language: report.language ?? language,
      createdAt: store.clock.now(),
    };
    const file =
      format === 'pdf'
        ? await createPdf(services, createReportDocument(report, context))
        : await writeWorkbookFile(
            services.files,
            report.fileName,
            createReportWorksheets(report, context)
          );
    await services.share.shareFiles([file]);
  }

  return useSingleFlight(shareReport, t('shareFailed'));
}
