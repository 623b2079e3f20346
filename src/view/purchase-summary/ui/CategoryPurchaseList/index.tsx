import type { ReactElement } from 'react';
import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import { CategoryIcon, getCategoryName } from '~/entity/product';
import type { PurchaseSummary } from '~/entity/report';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { List, ListRow, Text, ValueRow } from '~/shared/ui';

interface CategoryPurchaseListProps {
  summary: PurchaseSummary;
  header: ReactElement;
}

function ShareBar({ percent }: { percent: number }) {
  return (
    <View className="mt-1 h-1.5 w-full overflow-hidden rounded-full bg-surface">
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

export function CategoryPurchaseList({ summary, header }: CategoryPurchaseListProps) {
  const translateBill = useTranslation(billMessages);
  const language = useLanguage();
  const { categories, totalPaise, roundOffPaise } = summary;
  return (
    <List
      header={<View className="pb-2">{header}</View>}
      items={categories}
      getKey={({ category }) => category.id}
      renderItem={({ category, amountPaise }) => {
        const percent = totalPaise > 0 ? Math.round((100 * amountPaise) / totalPaise) : 0;
        return (
          <ListRow
            leading={<CategoryIcon categoryId={category.id} />}
            title={getCategoryName(category, language)}
            subtitle={<ShareBar percent={Math.max(percent, 0)} />}
            value={formatMoney(amountPaise)}
            valueCaption={
              <View className="min-w-28 items-end">
                <Text variant="caption" color="secondary">
                  {percent}%
                </Text>
              </View>
            }
          />
        );
      }}
      footer={
        roundOffPaise === 0 ? null : (
          <View className="pt-2">
            <ValueRow label={translateBill('roundOff')} value={formatMoney(roundOffPaise)} />
          </View>
        )
      }
    />
  );
}
