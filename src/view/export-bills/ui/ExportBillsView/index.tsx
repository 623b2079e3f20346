import { useState } from 'react';

import { countBills } from '~/entity/bill-search';
import { useTranslation } from '~/shared/i18n';
import type { DateRange } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, ChipRow, DateRangeFilter, EmptyState, Screen, Text } from '~/shared/ui';
import { billExportMessages, BillExportSummary, useBillExport } from '~/widget/bill-export';

import { messages } from '../../locales';

export function ExportBillsView() {
  const t = useTranslation(messages);
  const translateExport = useTranslation(billExportMessages);
  const store = useShopStore();
  const shareBills = useBillExport();
  const [range, setRange] = useState<DateRange | null>(null);
  const selection = { range, billType: null };
  const billCount = countBills(store, selection);

  if (billCount === 0 && range === null) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="documents-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="download-outline"
          label={translateExport('downloadPdfs')}
          isDisabled={billCount === 0}
          onPress={() => shareBills(selection)}
        />
      }>
      <ChipRow>
        <DateRangeFilter value={range} onChange={setRange} onClear={() => setRange(null)} />
      </ChipRow>
      <BillExportSummary billCount={billCount} />
      <Text variant="caption" color="secondary">
        {t('description')}
      </Text>
    </Screen>
  );
}
