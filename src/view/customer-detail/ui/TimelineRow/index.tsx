import { router } from 'expo-router';

import { getBillPath } from '~/entity/bill';
import {
  formatTimelineTitle,
  type Account,
  type AccountEntry,
  type PaymentKey,
  type TimelineItem,
} from '~/entity/ledger';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney, joinDetails } from '~/shared/lib';
import { Amount, IconTile, ListRow, type IconName, type Tone } from '~/shared/ui';

import { messages } from '../../locales';
import { formatEntryDetail } from '../../model/formatEntryDetail';

const ENTRY_ICONS: Record<AccountEntry['type'], { icon: IconName; tone: Tone }> = {
  opening: { icon: 'book-outline', tone: 'warning' },
  bill: { icon: 'receipt-outline', tone: 'danger' },
  payment: { icon: 'arrow-down', tone: 'primary' },
  salesReturn: { icon: 'return-down-back', tone: 'info' },
  refund: { icon: 'arrow-up', tone: 'warning' },
  billCancellation: { icon: 'close', tone: 'secondary' },
  paymentVoid: { icon: 'close', tone: 'secondary' },
};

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
  const { icon, tone } = ENTRY_ICONS[entry.type];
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
      leading={<IconTile shape="circle" icon={icon} tone={isRevoked ? 'secondary' : tone} />}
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
