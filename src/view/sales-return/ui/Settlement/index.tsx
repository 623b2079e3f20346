import { billMessages } from '~/entity/bill';
import { formatBalance, getOutstanding } from '~/entity/ledger';
import type { ReturnTotals } from '~/entity/sales-return';
import type { PaymentMode } from '~/shared/api';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Card, SegmentedControl, ValueRow, type Option } from '~/shared/ui';

import { messages } from '../../locales';

interface SettlementProps {
  customerId: string | null;
  isRefundable: boolean;
  refundPaise: number;
  totals: ReturnTotals;
  refundMode: PaymentMode | null;
  onChange: (refundMode: PaymentMode | null) => void;
}

/** Offers a refund of the part that was paid, and shows the effect on the customer's account. */
export function Settlement({
  customerId,
  isRefundable,
  refundPaise,
  totals,
  refundMode,
  onChange,
}: SettlementProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const language = useLanguage();
  const store = useShopStore();
  const { totalPaise, roundOffPaise } = totals;
  const options: Option<PaymentMode | null>[] = [
    ...(customerId === null ? [] : [{ value: null, label: t('account') }]),
    { value: 'cash', label: t('cashRefund') },
    { value: 'upi', label: t('upiRefund') },
  ];
  return (
    <>
      {isRefundable && (
        <SegmentedControl
          accessibilityLabel={t('settlement')}
          options={options}
          value={refundMode}
          onChange={onChange}
        />
      )}
      <Card testID="return-summary">
        {roundOffPaise !== 0 && (
          <ValueRow label={translateBill('roundOff')} value={formatMoney(roundOffPaise)} />
        )}
        <ValueRow isTotal label={t('creditTotal')} value={formatMoney(totalPaise)} />
        {refundPaise > 0 && <ValueRow label={t('refund')} value={formatMoney(refundPaise)} />}
        {customerId !== null && (
          <ValueRow
            label={t('accountAfter')}
            value={formatBalance(
              getOutstanding(store, customerId) - totalPaise + refundPaise,
              language
            )}
          />
        )}
      </Card>
    </>
  );
}
