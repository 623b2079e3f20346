import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import {
  BatchDetailFields,
  batchMessages,
  batchSchema,
  createBatchInput,
  findBatch,
  listProductBatches,
  updateBatch,
} from '~/entity/product';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, FormTextField, Sheet, useFormSubmit, useToast, useZodForm } from '~/shared/ui';

import { messages } from '../../locales';
import type { BatchProps } from '../../model/BatchProps';

export function EditBatchSheet({ product, batch, onClose }: BatchProps & { onClose: () => void }) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const translateCommon = useTranslation(commonMessages);
  const store = useShopStore();
  const { showSuccess } = useToast();
  const otherBatches = listProductBatches(store, product.id).filter(({ id }) => id !== batch.id);
  const schema = batchSchema.refine((fields) => !findBatch(otherBatches, fields), {
    path: ['batchNumber'],
    message: t('duplicateBatch'),
  });
  const form = useZodForm(schema, createBatchInput(batch));

  const submitForm = useFormSubmit(form, async (fields) => {
    await updateBatch(store, batch.id, fields);
    showSuccess(translateCommon('saved'));
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t('edit')}
      subtitle={product.name}
      footer={<Button label={translateCommon('save')} onPress={submitForm} />}>
      <View>
        <FormTextField
          control={form.control}
          name="batchNumber"
          kind="code"
          label={translateBatch('batchNumber')}
          isOptional
        />
        <FormProvider {...form}>
          <BatchDetailFields unit={product.unit} />
        </FormProvider>
      </View>
    </Sheet>
  );
}
