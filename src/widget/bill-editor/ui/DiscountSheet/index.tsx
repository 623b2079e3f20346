import { z } from 'zod';

import { billMessages } from '~/entity/bill';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatAmountInput, formatMoney } from '~/shared/lib';
import {
  amountSchema,
  Button,
  FormTextField,
  createOptionalSchema,
  Sheet,
  useFormSubmit,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorSheetProps } from '../../model/EditorProps';

export function DiscountSheet({ editor, onClose }: EditorSheetProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const translateCommon = useTranslation(commonMessages);
  const { grossPaise } = editor.evaluation;
  const { discountPaise } = editor.draft;
  const discountSchema = amountSchema.refine((paise) => paise <= grossPaise, t('discountTooLarge'));
  const form = useZodForm(z.object({ discountPaise: createOptionalSchema(discountSchema) }), {
    discountPaise: discountPaise > 0 ? formatAmountInput(discountPaise) : '',
  });
  const submitForm = useFormSubmit(form, (values) => {
    editor.updateDraft((draft) => ({ ...draft, discountPaise: values.discountPaise ?? 0 }));
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={translateBill('discount')}
      subtitle={t('discountHint', { amount: formatMoney(grossPaise) })}
      footer={<Button label={translateCommon('done')} onPress={submitForm} />}>
      <FormTextField
        control={form.control}
        name="discountPaise"
        kind="amount"
        label={translateCommon('amount')}
        isLarge
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
