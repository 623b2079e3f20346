import type { BillSelection } from '~/entity/bill-search';
import { loadFonts } from '~/shared/document';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { useCancellableTask, useSingleFlight } from '~/shared/ui';

import { exportBills } from '../api/exportBills';
import { billExportMessages } from '../locales';

/** Returns a function that renders the selected bills behind a progress dialog and shares them. */
export function useBillExport() {
  const t = useTranslation(billExportMessages);
  const { files, printer, share } = useServices();
  const store = useShopStore();
  const runTask = useCancellableTask();

  const [shareBills] = useSingleFlight(async (selection: BillSelection) => {
    const exportedFiles = await runTask(t('progress'), async (task) =>
      exportBills({ ...task, store, files, printer, fonts: await loadFonts(files) }, selection)
    );
    if (exportedFiles) await share.shareFiles(exportedFiles);
  }, t('failed'));
  return shareBills;
}
