import { documentMessages, type Statement } from '~/entity/document';
import { formatBalance, formatTimelineTitle, type TimelineItem } from '~/entity/ledger';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Card, EmptyState, List, ListRow, Text, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

function StatementSummary({ statement, customerName }: StatementListProps) {
  const t = useTranslation(documentMessages);
  const language = useLanguage();
  const { openingPaise, debitPaise, creditPaise, closingPaise } = statement;
  return (
    <Card>
      <Text variant="subheading">{customerName}</Text>
      <ValueRow label={t('openingBalance')} value={formatBalance(openingPaise, language)} />
      <ValueRow label={t('debit')} value={formatMoney(debitPaise)} />
      <ValueRow label={t('credit')} value={formatMoney(creditPaise)} />
      <ValueRow
        isTotal
        label={t('closingBalance')}
        value={formatBalance(closingPaise, language)}
        color={closingPaise > 0 ? 'danger' : 'primary'}
      />
    </Card>
  );
}

function StatementRow({ item }: { item: TimelineItem }) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { entry, changePaise, balancePaise } = item;
  return (
    <ListRow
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

interface StatementListProps {
  statement: Statement;
  customerName: string;
}

export function StatementList(props: StatementListProps) {
  const t = useTranslation(messages);
  return (
    <List
      items={props.statement.items}
      getKey={({ entry }) => entry.id}
      renderItem={(item) => <StatementRow item={item} />}
      header={<StatementSummary {...props} />}
      empty={
        <EmptyState
          isCompact
          icon="document-text-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
    />
  );
}
