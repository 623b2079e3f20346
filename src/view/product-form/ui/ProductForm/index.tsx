import { FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { createProductSchema, hasDuplicateProduct, type ProductFields } from '~/entity/product';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  FormTextField,
  Screen,
  useFormSubmit,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import type { ProductInput } from '../../model/productInput';
import { CategoryFields } from '../CategoryFields';
import { PriceFields } from '../PriceFields';

interface ProductFormProps {
  /** Omitted for a new product. */
  productId?: string;
  initialInput: ProductInput;
  /** Resolves to the product's id. */
  saveFields: (fields: ProductFields) => Promise<string>;
  onSaved: (productId: string) => void;
}

export function ProductForm({ productId, initialInput, saveFields, onSaved }: ProductFormProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { formatUnit } = useFormatter();
  const store = useShopStore();
  const { showSuccess } = useToast();
  const isNew = productId === undefined;
  const form = useZodForm(createProductSchema(t('invalidHsn')), initialInput);
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (fields) => {
    // Two offline devices can add the same product, which must not block other edits.
    const isRenamed = fields.name !== initialInput.name;
    if (isRenamed && hasDuplicateProduct(store, fields, productId)) {
      form.setError('name', { message: t('duplicateName') }, { shouldFocus: true });
      return;
    }
    const savedId = await saveFields(fields);
    showSuccess(translateCommon('saved'));
    disableGuard();
    onSaved(savedId);
  });

  return (
    <Screen
      title={t(isNew ? 'newTitle' : 'editTitle')}
      footer={
        <Button
          label={isNew ? t('saveAndAddStock') : translateCommon('save')}
          onPress={submitForm}
        />
      }>
      <View>
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
        />
        <FormProvider {...form}>
          <CategoryFields shouldSuggest={isNew} />
          <PriceFields />
        </FormProvider>
        <FormTextField
          control={control}
          name="lowStockLevelMilli"
          kind="quantity"
          label={t('lowStockLevel')}
          hint={t('lowStockHint')}
          suffix={formatUnit(unit)}
          isOptional
        />
        <FormTextField
          control={control}
          name="hsn"
          kind="digits"
          label={t('hsn')}
          hint={isNew ? t('hsnHint') : undefined}
          isOptional
        />
        <FormTextField
          control={control}
          name="manufacturer"
          kind="name"
          label={t('manufacturer')}
          isOptional
          onSubmitEditing={submitForm}
        />
      </View>
    </Screen>
  );
}
