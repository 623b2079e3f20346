import { documentMessages, type Statement } from '~/entity/document';
import { formatBalance } from '~/entity/ledger';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Card, Divider, EmptyState, List, Text, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import { StatementRow } from './StatementRow';

function StatementSummary({ statement, customerName }: StatementListProps) {
  const t = useTranslation(documentMessages);
  const language = useLanguage();
  const { openingPaise, debitPaise, creditPaise, closingPaise } = statement;
  return (
    <Card className="gap-1">
      <Text variant="subheading">{customerName}</Text>
      <ValueRow label={t('openingBalance')} value={formatBalance(openingPaise, language)} />
      <ValueRow label={t('debit')} value={formatMoney(debitPaise)} />
      <ValueRow label={t('credit')} value={formatMoney(creditPaise)} />
      <Divider />
      <ValueRow
        isTotal
        label={t('closingBalance')}
        value={formatBalance(closingPaise, language)}
        color={closingPaise > 0 ? 'danger' : 'primary'}
      />
    </Card>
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
