import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { PaymentModeControl, saveRefund, type RefundSource } from '~/entity/ledger';
import { zPaymentMode } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { formatAmountInput, formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  FormTextField,
  positiveAmountSchema,
  Sheet,
  useFormSubmit,
  useToast,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';

interface RefundFormSheetProps {
  source: RefundSource;
  refundablePaise: number;
  onClose: () => void;
}

export function RefundFormSheet({ source, refundablePaise, onClose }: RefundFormSheetProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const { showSuccess } = useToast();
  const amount = formatMoney(refundablePaise);
  const schema = z.object({
    amountPaise: positiveAmountSchema.refine(
      (paise) => paise <= refundablePaise,
      t('refundTooLarge', { amount })
    ),
    mode: zPaymentMode,
  });
  const form = useZodForm(schema, {
    amountPaise: formatAmountInput(refundablePaise),
    mode: 'cash',
  });
  const { field: modeField } = useController({ control: form.control, name: 'mode' });
  const submitForm = useFormSubmit(form, async (values) => {
    await saveRefund(store, source, values);
    showSuccess(t('refundSaved'));
    onClose();
  });

  return (
    <Sheet
      isOpen
      isDirty={form.formState.isDirty}
      onClose={onClose}
      title={t('refundTitle')}
      footer={<Button label={t('saveRefund')} onPress={submitForm} />}>
      <View>
        <FormTextField
          isLarge
          control={form.control}
          name="amountPaise"
          kind="amount"
          label={t('refundAmount')}
          hint={t('refundable', { amount })}
          onSubmitEditing={Keyboard.dismiss}
        />
        <PaymentModeControl value={modeField.value} onChange={modeField.onChange} />
      </View>
    </Sheet>
  );
}
