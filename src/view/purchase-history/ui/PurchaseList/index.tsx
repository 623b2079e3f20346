import { useState } from 'react';
import { View } from 'react-native';

import { CategoryIcon } from '~/entity/product';
import { reportMessages, SummaryCard, type PurchaseHistory } from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { List, ListRow, SegmentedControl } from '~/shared/ui';

import { messages } from '../../locales';
import { PurchaseRow } from '../PurchaseRow';

const GROUPINGS = ['byBill', 'byProduct'] as const;

interface PurchaseListProps {
  history: PurchaseHistory;
  customerName: string;
}

export function PurchaseList({ history, customerName }: PurchaseListProps) {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const formatter = useFormatter();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byBill');
  const caption = [
    translateReport('billCount', { count: history.billCount }),
    translateReport('productCount', { count: history.products.length }),
  ].join(' · ');

  const header = (
    <View className="gap-3 pb-1">
      <SummaryCard label={customerName} paise={history.totalPaise} caption={caption} />
      <SegmentedControl
        accessibilityLabel={t('groupBy')}
        options={GROUPINGS.map((value) => ({ value, label: t(value) }))}
        value={grouping}
        onChange={setGrouping}
      />
    </View>
  );

  return grouping === 'byBill' ? (
    <List
      header={header}
      items={history.documents}
      getKey={({ record }) => record.id}
      renderItem={(saleDocument) => <PurchaseRow saleDocument={saleDocument} />}
    />
  ) : (
    <List
      header={header}
      items={history.products}
      getKey={({ productId, unit }) => `${productId}/${unit}`}
      renderItem={({ categoryId, name, quantityMilli, unit, amountPaise }) => (
        <ListRow
          leading={<CategoryIcon categoryId={categoryId} />}
          title={name}
          subtitle={formatter.formatQuantityWithUnit(quantityMilli, unit)}
          value={formatMoney(amountPaise)}
        />
      )}
    />
  );
}
