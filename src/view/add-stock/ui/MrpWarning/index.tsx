import { View } from 'react-native';

import { canIssueGstBill, computeUnitTotals } from '~/entity/bill';
import type { ProductRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { formatMoney, parseAmount } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';

/** Renders nothing unless the customer would pay more than the typed MRP. */
export function MrpWarning({ product, mrpText }: { product: ProductRecord; mrpText: string }) {
  const t = useTranslation(messages);
  const { shop } = useShopStore();
  const mrpPaise = parseAmount(mrpText);
  const pricePaise = canIssueGstBill(shop)
    ? computeUnitTotals(product).totalPaise
    : product.salePricePaise;
  if (mrpPaise === null || pricePaise <= mrpPaise) return null;
  return (
    <View className="pb-2">
      <Notice tone="warning" message={t('aboveMrp', { price: formatMoney(pricePaise) })} />
    </View>
  );
}
