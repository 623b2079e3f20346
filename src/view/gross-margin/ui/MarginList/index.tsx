import { View } from 'react-native';

import {
  getMarginPercent,
  reportMessages,
  sumMargins,
  SummaryCard,
  type ProductSales,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Divider, List, Notice, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import { MarginRow } from './MarginRow';

export function MarginList({ products }: { products: ProductSales[] }) {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const totals = sumMargins(products);
  const percent = getMarginPercent(totals);
  const count = totals.uncostedProductCount;
  return (
    <List
      header={
        <View className="gap-3 pb-2">
          <SummaryCard
            label={translateReport('margin')}
            paise={totals.marginPaise}
            color={totals.marginPaise < 0 ? 'danger' : 'primary'}
            caption={percent === null ? '' : t('percentOfSales', { percent })}>
            <Divider />
            <ValueRow label={t('salesWithoutTax')} value={formatMoney(totals.taxablePaise)} />
            <ValueRow label={t('cost')} value={formatMoney(totals.costPaise)} />
          </SummaryCard>
          {count > 0 && <Notice tone="warning" message={t('uncostedProducts', { count })} />}
        </View>
      }
      items={products}
      getKey={({ product }) => product.id}
      renderItem={(sales) => <MarginRow sales={sales} />}
    />
  );
}
