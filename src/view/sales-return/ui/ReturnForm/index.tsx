import { useState } from 'react';

import { BuyerAvatar, type BillDetails } from '~/entity/bill';
import { getRefundableAmount, prorateReturn, saveSalesReturn } from '~/entity/sales-return';
import type { PaymentMode } from '~/shared/api';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney, formatQuantity } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  requestConfirmation,
  ListRow,
  Screen,
  SectionHeader,
  useGoBack,
  useSingleFlight,
  useToast,
  useUnsavedChangesGuard,
} from '~/shared/ui';

import { messages } from '../../locales';
import { parseReturnLines } from '../../model/parseReturnLines';
import { ReturnLine } from '../ReturnLine';
import { Settlement } from '../Settlement';

export function ReturnForm({ details }: { details: BillDetails }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { formatDate } = useFormatter();
  const store = useShopStore();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const { bill, returns } = details;
  const [texts, setTexts] = useState<Record<number, string>>({});
  const [refundMode, setRefundMode] = useState<PaymentMode | null>(bill.customerId ? null : 'cash');
  const lines = parseReturnLines(details, texts);
  const quantitiesMilli = lines.map((line) => line.quantityMilli);
  const totals = prorateReturn(bill, returns, quantitiesMilli);
  const refundablePaise = getRefundableAmount(store, details, totals.totalPaise);
  const refundPaise = refundMode === null ? 0 : refundablePaise;
  const hasLines = totals.lines.length > 0;
  const hasErrors = lines.some((line) => line.error !== null);
  const disableGuard = useUnsavedChangesGuard(hasLines);

  const [submitForm] = useSingleFlight(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle', { amount: formatMoney(totals.totalPaise) }),
      message:
        refundPaise > 0
          ? `${t('confirmRefund', { amount: formatMoney(refundPaise) })} ${t('confirmMessage')}`
          : t('confirmMessage'),
      confirmLabel: t('save'),
    });
    if (!isConfirmed) return;
    await saveSalesReturn(store, { billKey: bill, quantitiesMilli, refundMode });
    showSuccess(t('saved'));
    disableGuard();
    goBack();
  }, translateCommon('saveFailed'));

  function selectAll() {
    setTexts(
      Object.fromEntries(
        lines.map((line, lineIndex) => [lineIndex, formatQuantity(line.remainingMilli)])
      )
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button label={t('save')} isDisabled={!hasLines || hasErrors} onPress={submitForm} />
      }>
      <ListRow
        leading={<BuyerAvatar name={bill.buyer?.name} />}
        title={bill.buyer?.name ?? translateCommon('walkIn')}
        subtitle={`${bill.number} · ${formatDate(bill.date)}`}
        value={formatMoney(bill.totalPaise)}
      />
      <SectionHeader
        size="large"
        title={t('question')}
        trailing={<Button variant="text" label={t('returnAll')} onPress={selectAll} />}
      />
      {lines.map((line, lineIndex) => (
        <ReturnLine
          key={lineIndex}
          line={line}
          creditPaise={totals.lines.find((other) => other.lineIndex === lineIndex)?.amountPaise}
          onChangeText={(text) => setTexts({ ...texts, [lineIndex]: text })}
        />
      ))}
      {hasLines && (
        <Settlement
          customerId={bill.customerId}
          isRefundable={refundablePaise > 0}
          refundPaise={refundPaise}
          totals={totals}
          refundMode={refundMode}
          onChange={setRefundMode}
        />
      )}
    </Screen>
  );
}
