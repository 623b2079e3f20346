import { useState, type ReactElement } from 'react';

import { useTranslation } from '~/shared/i18n';
import { useShopQuery } from '~/shared/storage';
import { Button, EmptyState, List, QueryResult } from '~/shared/ui';

import { readMovementHistory } from '../../api/readMovementHistory';
import { messages } from '../../locales';
import type { BatchProps } from '../../model/BatchProps';
import { MovementRow } from './MovementRow';

/** An unnumbered batch can sell daily for years, so its full history is read on request. */
const RECENT_DAY_COUNT = 30;

export function MovementList({ product, batch, header }: BatchProps & { header: ReactElement }) {
  const t = useTranslation(messages);
  const [maxDayCount, setMaxDayCount] = useState<number | undefined>(RECENT_DAY_COUNT);
  const query = useShopQuery(['batchMovements', batch.id, maxDayCount], (store, signal) =>
    readMovementHistory(store, batch.id, { maxDayCount, signal })
  );
  return (
    <List
      items={query.data?.items ?? []}
      getKey={({ record }) => record.id}
      renderItem={(item) => <MovementRow item={item} unit={product.unit} />}
      header={header}
      empty={
        <QueryResult query={query}>
          {() => <EmptyState isCompact icon="swap-vertical-outline" title={t('noMovements')} />}
        </QueryResult>
      }
      footer={
        query.data?.hasEarlierItems ? (
          <Button
            variant="text"
            label={t('showEarlier')}
            onPress={() => setMaxDayCount(undefined)}
          />
        ) : null
      }
    />
  );
}
