import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { computeUnitTotals, sumTax } from '~/entity/bill';
import { zGstRate } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { formatMoney, joinDetails, parseAmount } from '~/shared/lib';
import {
  Card,
  FormSelectField,
  FormTextField,
  SegmentedControl,
  Text,
  ValueRow,
} from '~/shared/ui';

import { messages } from '../../locales';
import type { ProductInput } from '../../model/productInput';

export function PriceFields() {
  const t = useTranslation(messages);
  const { control } = useFormContext<ProductInput>();
  const [priceText, gstRate] = useWatch({ control, name: ['salePricePaise', 'gstRate'] });
  const { value: isTaxInclusive, onChange } = useController({
    control,
    name: 'isTaxInclusive',
  }).field;
  const salePricePaise = parseAmount(priceText) ?? 0;
  const totals = computeUnitTotals({ salePricePaise, gstRate, isTaxInclusive });
  const details = [
    t('taxBreakdown', {
      taxable: formatMoney(totals.taxablePaise),
      tax: formatMoney(sumTax(totals)),
    }),
    totals.totalPaise !== salePricePaise &&
      t('nonGstPrice', { amount: formatMoney(salePricePaise) }),
  ];

  return (
    <View className="pb-4">
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="salePricePaise"
          kind="amount"
          label={t('price')}
          className="flex-1"
        />
        <FormSelectField
          control={control}
          name="gstRate"
          label={t('gstRate')}
          className="flex-1"
          options={zGstRate.options.map(({ value }) => ({
            value,
            label: value === 0 ? t('noGst') : `${value}%`,
          }))}
        />
      </View>
      <View className="gap-2">
        {gstRate > 0 && (
          <SegmentedControl
            accessibilityLabel={t('taxMode')}
            options={[
              { value: false, label: t('gstExtra') },
              { value: true, label: t('gstIncluded') },
            ]}
            value={isTaxInclusive}
            onChange={onChange}
          />
        )}
        <Card testID="customer-price">
          <ValueRow isTotal label={t('customerPays')} value={formatMoney(totals.totalPaise)} />
          {gstRate > 0 && (
            <Text variant="caption" color="secondary">
              {joinDetails(details)}
            </Text>
          )}
        </Card>
      </View>
    </View>
  );
}
