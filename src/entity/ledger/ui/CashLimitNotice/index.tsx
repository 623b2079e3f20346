import { useTranslation } from '~/shared/i18n';
import { formatMoney, type CalendarDate } from '~/shared/lib';
import { useShopQuery } from '~/shared/storage';
import { Notice } from '~/shared/ui';

import { readAccount } from '../../api/readAccount';
import { messages } from '../../locales';
import { CASH_LIMIT_PAISE, isCashLimitReached, sumCashReceived } from '../../model/cashLimit';

interface CashLimitNoticeProps {
  /** Null for a walk-in customer, whose earlier payments are unknown. */
  customerId: string | null;
  date: CalendarDate;
  /** The cash that is about to be saved. */
  cashPaise: number;
}

/** Warns when `cashPaise` brings the customer's cash on `date` to the legal limit. */
export function CashLimitNotice({ customerId, date, cashPaise }: CashLimitNoticeProps) {
  const t = useTranslation(messages);
  const { data: receivedPaise = 0 } = useShopQuery(
    ['cashReceived', customerId, date],
    async (store) => (customerId ? sumCashReceived(await readAccount(store, customerId), date) : 0)
  );
  if (!isCashLimitReached(receivedPaise, cashPaise)) return null;
  return (
    <Notice
      tone="warning"
      title={t('cashLimitTitle', { limit: formatMoney(CASH_LIMIT_PAISE) })}
      message={t('cashLimitMessage', { amount: formatMoney(receivedPaise + cashPaise) })}
    />
  );
}
