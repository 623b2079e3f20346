import { useState } from 'react';

import { BillTypeChip, countBills, type BillSelection } from '~/entity/bill-search';
import { useTranslation } from '~/shared/i18n';
import { getMonthRange } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, ChipRow, DateRangeFilter, Sheet } from '~/shared/ui';

import { billExportMessages } from '../../locales';
import { BillExportSummary } from '../BillExportSummary';

interface BillExportSheetProps {
  /** Without a range, the sheet starts at the current month. */
  initialSelection: BillSelection;
  onConfirm: (selection: BillSelection) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function BillExportSheet({ initialSelection, onConfirm, onClose }: BillExportSheetProps) {
  const t = useTranslation(billExportMessages);
  const store = useShopStore();
  const [range, setRange] = useState(initialSelection.range ?? getMonthRange(store.getToday()));
  const [billType, setBillType] = useState(initialSelection.billType);
  const billCount = countBills(store, { range, billType });

  function confirmSelection() {
    onClose();
    onConfirm({ range, billType });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('downloadPdfs')}
      footer={
        <Button
          icon="download-outline"
          label={t('downloadPdfs')}
          isDisabled={billCount === 0}
          onPress={confirmSelection}
        />
      }>
      <ChipRow>
        <DateRangeFilter value={range} onChange={setRange} />
        <BillTypeChip value={billType} onChange={setBillType} />
      </ChipRow>
      <BillExportSummary billCount={billCount} />
    </Sheet>
  );
}
