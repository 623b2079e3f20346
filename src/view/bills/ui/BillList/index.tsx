import { BillRow } from '~/entity/bill';
import type { BillFilter, BillGroup } from '~/entity/bill-search';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Button, NoResults, QueryResult, SectionList, Skeleton, useToday } from '~/shared/ui';

import { messages } from '../../locales';
import { useBillSearch } from '../useBillSearch';

interface BillListProps {
  filter: BillFilter;
  onClearFilter: () => void;
}

export function BillList({ filter, onClearFilter }: BillListProps) {
  const t = useTranslation(messages);
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { query, loadMore } = useBillSearch(filter);

  function createSection({ date, entries, totalPaise }: BillGroup) {
    return {
      key: date,
      title: t('dayTitle', { date: formatRelativeDate(date, today), count: entries.length }),
      trailing: formatMoney(totalPaise),
      items: entries,
    };
  }

  return (
    <QueryResult query={query}>
      {({ groups, hasMore }) => (
        <SectionList
          sections={groups.map(createSection)}
          getKey={({ bill }) => bill.id}
          renderItem={(entry) => <BillRow entry={entry} isGroupedByDate />}
          onEndReached={loadMore}
          footer={hasMore ? <Skeleton rowCount={2} /> : null}
          empty={
            <NoResults message={t('noResults')}>
              <Button variant="secondary" label={t('clearFilters')} onPress={onClearFilter} />
            </NoResults>
          }
        />
      )}
    </QueryResult>
  );
}
