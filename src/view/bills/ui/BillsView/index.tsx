import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { billMessages } from '~/entity/bill';
import { countBills, EMPTY_BILL_FILTER } from '~/entity/bill-search';
import { useTranslation } from '~/shared/i18n';
import { useShopValue, type ShopStore } from '~/shared/storage';
import { Button, EmptyState, IconButton, TabScreen, useTabExit } from '~/shared/ui';
import { billExportMessages, BillExportSheet, useBillExport } from '~/widget/bill-export';

import { messages } from '../../locales';
import { BillFilterBar } from '../BillFilterBar';
import { BillList } from '../BillList';

function hasAnyBill(store: ShopStore): boolean {
  return countBills(store, EMPTY_BILL_FILTER) > 0;
}

function openNewBill() {
  router.navigate('/bills/new');
}

export function BillsView() {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const translateExport = useTranslation(billExportMessages);
  const hasBills = useShopValue(hasAnyBill);
  const shareBills = useBillExport();
  const [filter, setFilter] = useState(EMPTY_BILL_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const [isExportOpen, setIsExportOpen] = useState(false);
  useTabExit(() => setFilter(EMPTY_BILL_FILTER));

  if (!hasBills) {
    return (
      <TabScreen title={t('title')}>
        <EmptyState icon="receipt-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button icon="add" label={translateBill('newBill')} onPress={openNewBill} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="print-outline"
            accessibilityLabel={t('printSettings')}
            onPress={() => router.navigate('/settings/printing')}
          />
          <IconButton
            icon="download-outline"
            accessibilityLabel={translateExport('downloadPdfs')}
            onPress={() => setIsExportOpen(true)}
          />
          <IconButton
            icon="add"
            variant="tonal"
            accessibilityLabel={translateBill('newBill')}
            onPress={openNewBill}
          />
        </>
      }
      toolbar={
        <BillFilterBar
          filter={filter}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      }>
      <BillList filter={deferredFilter} onClearFilter={() => setFilter(EMPTY_BILL_FILTER)} />
      {isExportOpen && (
        <BillExportSheet
          initialSelection={filter}
          onConfirm={shareBills}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </TabScreen>
  );
}
