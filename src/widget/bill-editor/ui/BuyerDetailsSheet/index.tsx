import { View } from 'react-native';
import { z } from 'zod';

import type { BuyerDetails } from '~/entity/bill-draft/core';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { MAX_NOTE_LENGTH } from '~/shared/lib';
import {
  Button,
  createTextSchema,
  FormSelectField,
  FormTextField,
  createOptionalSchema,
  Sheet,
  useFormSubmit,
  useStateOptions,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorSheetProps } from '../../model/EditorProps';

const buyerSchema = z.object({
  name: createTextSchema(),
  address: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
  stateCode: z.string(),
});

export function BuyerDetailsSheet({ editor, onClose }: EditorSheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const stateOptions = useStateOptions();
  const { customer, sale, billIssues } = editor.evaluation;
  const form = useZodForm(buyerSchema, {
    name: sale.buyer?.name ?? '',
    address: sale.buyer?.address ?? '',
    stateCode: sale.buyer?.stateCode ?? sale.shop.stateCode,
  });

  function applyDetails(buyerDetails: BuyerDetails | null) {
    editor.updateDraft((draft) => ({ ...draft, buyerDetails }));
    onClose();
  }
  const submitForm = useFormSubmit(form, applyDetails);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t('buyerDetails')}
      subtitle={t('buyerDetailsHint')}
      footer={
        <View className="flex-row gap-3">
          {editor.draft.buyerDetails && (
            <Button
              variant="neutral"
              className="flex-1"
              label={translateCommon('remove')}
              onPress={() => applyDetails(null)}
            />
          )}
          <Button className="flex-1" label={translateCommon('done')} onPress={submitForm} />
        </View>
      }>
      <View>
        <FormTextField
          control={form.control}
          name="name"
          kind="name"
          label={t('buyerName')}
          readOnly={customer !== null}
        />
        <FormTextField
          control={form.control}
          name="address"
          kind="note"
          label={translateCommon('address')}
          isOptional={!billIssues.includes('missingBuyerDetails')}
        />
        {customer === null && (
          <FormSelectField
            control={form.control}
            name="stateCode"
            label={translateCommon('state')}
            options={stateOptions}
          />
        )}
      </View>
    </Sheet>
  );
}
