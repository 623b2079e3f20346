import { router } from 'expo-router';

import { getBillPath } from '~/entity/bill';
import {
  EntryIcon,
  formatTimelineTitle,
  type Account,
  type PaymentKey,
  type TimelineItem,
} from '~/entity/ledger';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney, joinDetails } from '~/shared/lib';
import { Amount, ListRow } from '~/shared/ui';

import { messages } from '../../locales';
import { formatEntryDetail } from '../../model/formatEntryDetail';

interface TimelineRowProps {
  account: Account;
  item: TimelineItem;
  onOpenPayment: (key: PaymentKey) => void;
}

export function TimelineRow({ account, item, onOpenPayment }: TimelineRowProps) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatDayMonth } = useFormatter();
  const { entry, changePaise, balancePaise, isRevoked } = item;
  const detail = formatEntryDetail(account, item, language);
  const amountColor = changePaise < 0 ? 'primary' : 'foreground';

  function getPressHandler(): (() => void) | undefined {
    const { id, date, type } = item.target ?? entry;
    if (type === 'payment') return () => onOpenPayment({ id, date });
    if (type === 'bill') return () => router.navigate(getBillPath({ id, date }));
    if (entry.type !== 'salesReturn') return undefined;
    return () => router.navigate(getBillPath({ id: entry.billId, date: entry.billDate }));
  }

  return (
    <ListRow
      testID="timeline-row"
      leading={<EntryIcon type={entry.type} isRevoked={isRevoked} />}
      title={formatTimelineTitle(item, language)}
      titleColor={isRevoked ? 'secondary' : undefined}
      subtitle={joinDetails([formatDayMonth(entry.date), detail])}
      value={<Amount isSigned paise={changePaise} color={isRevoked ? 'secondary' : amountColor} />}
      valueCaption={t(balancePaise < 0 ? 'advanceBalance' : 'balance', {
        amount: formatMoney(Math.abs(balancePaise)),
      })}
      onPress={getPressHandler()}
    />
  );
}
