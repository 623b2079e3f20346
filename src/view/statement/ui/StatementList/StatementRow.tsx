import { EntryIcon, formatTimelineTitle, type TimelineItem } from '~/entity/ledger';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, ListRow } from '~/shared/ui';
import { messages } from '../../locales';

export function StatementRow({ item }: { item: TimelineItem }) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { entry, changePaise, balancePaise } = item;
  return (
    <ListRow
      leading={<EntryIcon type={item.entry.type} isRevoked={item.isRevoked} />}
      title={formatTimelineTitle(item, language)}
      subtitle={formatDate(entry.date)}
      value={
        <Amount
          isSigned
          paise={changePaise}
          variant="bodyStrong"
          color={changePaise < 0 ? 'primary' : 'foreground'}
        />
      }
      valueCaption={t(balancePaise < 0 ? 'advance' : 'balance', {
        amount: formatMoney(Math.abs(balancePaise)),
      })}
    />
  );
}
