import { router } from 'expo-router';

import { CategoryIcon } from '~/entity/product';
import { getMarginPercent, reportMessages, type ProductSales } from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Badge, ListRow } from '~/shared/ui';

export function MarginRow({ sales }: { sales: ProductSales }) {
  const t = useTranslation(reportMessages);
  const formatter = useFormatter();
  const { product, quantityMilli, taxablePaise, marginPaise } = sales;
  const percent = getMarginPercent(sales);
  return (
    <ListRow
      leading={<CategoryIcon categoryId={product.categoryId} />}
      title={product.name}
      subtitle={`${formatter.formatQuantityWithUnit(quantityMilli, product.unit)} · ${formatMoney(taxablePaise)}`}
      value={
        marginPaise === null ? (
          <Badge tone="warning" label={t('noCost')} />
        ) : (
          <Amount paise={marginPaise} color={marginPaise < 0 ? 'danger' : 'foreground'} />
        )
      }
      valueCaption={percent !== null && `${percent}%`}
      onPress={() => router.navigate(`/products/${product.id}`)}
    />
  );
}
