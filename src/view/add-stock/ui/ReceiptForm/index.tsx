import { FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  addStock,
  BatchDetailFields,
  batchMessages,
  CategoryIcon,
  getBatchStock,
  type ProductStock,
} from '~/entity/product';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  FormTextField,
  ListRow,
  MoreDetails,
  Screen,
  useFormSubmit,
  useGoBack,
  useToast,
  useUnsavedChangesGuard,
} from '~/shared/ui';

import { messages } from '../../locales';
import { MrpWarning } from '../MrpWarning';
import { useReceiptForm } from '../useReceiptForm';

export function ReceiptForm({ stock }: { stock: ProductStock }) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const { formatUnit, formatQuantityWithUnit } = useFormatter();
  const store = useShopStore();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const { form, existingBatch, fillBatchDetails } = useReceiptForm(stock);
  const { control } = form;
  const mrpText = useWatch({ control, name: 'mrpPaise' });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const { product, batches, stockMilli } = stock;
  const isFirstStock = batches.length === 0;
  const createValues = (milli: number) => ({
    quantity: formatQuantityWithUnit(milli, product.unit),
  });

  const submitForm = useFormSubmit(form, async (receipt) => {
    await addStock(store, { ...receipt, productId: product.id });
    showSuccess(t('added', createValues(receipt.quantityMilli)));
    disableGuard();
    goBack();
  });

  const footer = (
    <View className="flex-row gap-3">
      {isFirstStock && (
        <Button variant="secondary" label={t('later')} className="flex-1" onPress={goBack} />
      )}
      <Button label={translateBatch('addStock')} className="flex-[2]" onPress={submitForm} />
    </View>
  );
  return (
    <Screen title={translateBatch('addStock')} footer={footer}>
      <ListRow
        leading={<CategoryIcon categoryId={product.categoryId} />}
        title={product.name}
        subtitle={isFirstStock ? t('firstStock') : t('currentStock', createValues(stockMilli))}
      />
      <View>
        <FormTextField
          control={control}
          name="quantityMilli"
          kind="quantity"
          label={t('quantity')}
          suffix={formatUnit(product.unit)}
        />
        <FormTextField
          control={control}
          name="batchNumber"
          kind="code"
          label={translateBatch('batchNumber')}
          hint={
            existingBatch &&
            t('existingBatch', createValues(getBatchStock(store, existingBatch.id)))
          }
          isOptional
          onChangeText={fillBatchDetails}
        />
        <FormProvider {...form}>
          <BatchDetailFields unit={product.unit} />
        </FormProvider>
        <MrpWarning product={product} mrpText={mrpText} />
        <MoreDetails label={t('supplierDetails')}>
          <FormTextField
            control={control}
            name="supplier"
            kind="name"
            label={t('supplier')}
            isOptional
          />
          <FormTextField
            control={control}
            name="invoiceNumber"
            kind="code"
            label={t('invoiceNumber')}
            isOptional
            onSubmitEditing={submitForm}
          />
        </MoreDetails>
      </View>
    </Screen>
  );
}
