import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { billMessages, getBillBalance, getCopyBillPath } from '~/entity/bill';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button } from '~/shared/ui';
import { BillReturns } from '~/widget/bill-returns';
import { CancelBillSheet, RefundSheet } from '~/widget/corrections';
import { QuickPaySheet } from '~/widget/quick-pay';

import type { BillPage } from '../../api/readBillPage';
import { messages } from '../../locales';
import { BillLines } from '../BillLines';
import { BillOrigin } from '../BillOrigin';
import { BillPayments } from '../BillPayments';
import { BillRefunds } from '../BillRefunds';
import { BillSummaryCard } from '../BillSummaryCard';
import { BillTotalsCard } from '../BillTotalsCard';
import { BuyerRow } from '../BuyerRow';
import { CancellationNotice } from '../CancellationNotice';

export function BillContent({ page }: { page: BillPage }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const store = useShopStore();
  const [sheetName, setSheetName] = useState<'quickPay' | 'cancel' | 'refund' | null>(null);
  const { details, credits, refundablePaise } = page;
  const { bill, cancellation } = details;
  const balance = getBillBalance(store, details);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <BillSummaryCard bill={bill} balance={balance} />
      {cancellation ? (
        <CancellationNotice
          cancellation={cancellation}
          refundablePaise={refundablePaise}
          onRefund={() => setSheetName('refund')}
          onCopy={() => router.replace(getCopyBillPath(bill))}
        />
      ) : (
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            icon="add"
            className="flex-1"
            label={translateBill('newBill')}
            // `replace` keeps the stack flat over a day of bills.
            onPress={() => router.replace('/bills/new')}
          />
          {balance.duePaise > 0 && (
            <Button
              variant="secondary"
              icon="cash-outline"
              className="flex-1"
              label={t('quickPay')}
              onPress={() => setSheetName('quickPay')}
            />
          )}
        </View>
      )}
      <View>
        <BuyerRow bill={bill} />
        <BillLines lines={bill.lines} />
      </View>
      <BillTotalsCard bill={bill} />
      {!cancellation && (
        <BillPayments details={details} credits={credits} duePaise={balance.duePaise} />
      )}
      <BillReturns details={details} />
      <BillRefunds refunds={details.refunds} />
      {store.isOwner && !cancellation && (
        <Button
          variant="danger"
          icon="close-circle-outline"
          label={t('cancelBill')}
          onPress={() => setSheetName('cancel')}
        />
      )}
      <BillOrigin bill={bill} />

      {bill.customerId !== null && (
        <QuickPaySheet
          isOpen={sheetName === 'quickPay'}
          onClose={closeSheet}
          customerId={bill.customerId}
        />
      )}
      <CancelBillSheet isOpen={sheetName === 'cancel'} onClose={closeSheet} bill={bill} />
      <RefundSheet
        isOpen={sheetName === 'refund'}
        onClose={closeSheet}
        customerId={bill.customerId}
        bill={bill}
      />
    </>
  );
}
