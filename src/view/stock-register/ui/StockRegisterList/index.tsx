import { useState } from 'react';
import { View } from 'react-native';

import { SummaryCard, type ProductStockRow } from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { sumItems } from '~/shared/lib';
import { SearchIndex } from '~/shared/search';
import { List, NoResults, Pressable, SearchField } from '~/shared/ui';

import { messages } from '../../locales';
import { BatchSheet } from '../BatchSheet';
import { QuantityGrid } from '../QuantityGrid';

const searchIndex = new SearchIndex<ProductStockRow>(({ product }) => [
  product.name,
  product.manufacturer,
]);

export function StockRegisterList({ rows }: { rows: ProductStockRow[] }) {
  const t = useTranslation(messages);
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const [openRow, setOpenRow] = useState<ProductStockRow | null>(null);
  const uncostedCount = rows
    .flatMap(({ batches }) => batches)
    .filter(({ valuePaise, closingMilli }) => valuePaise === null && closingMilli !== 0).length;

  return (
    <>
      <List
        header={
          <View className="gap-3">
            {query === '' && (
              <SummaryCard
                label={t('closingValue')}
                paise={sumItems(rows, (row) => row.valuePaise)}
                caption={uncostedCount > 0 ? t('uncostedBatches', { count: uncostedCount }) : ''}
              />
            )}
            <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
          </View>
        }
        items={searchIndex.search(rows, query)}
        getKey={({ product }) => product.id}
        empty={<NoResults />}
        renderItem={(row) => (
          <Pressable pressedScale={0.99} onPress={() => setOpenRow(row)}>
            <QuantityGrid
              title={row.product.name}
              subtitle={`${formatter.formatUnit(row.product.unit)} · ${t('batchCount', { count: row.batches.length })}`}
              row={row}
            />
          </Pressable>
        )}
      />
      {openRow && <BatchSheet row={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}
