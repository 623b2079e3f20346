import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { splitPayment, type DraftPayment } from '~/entity/bill-draft/core';
import { UpiQrCard } from '~/entity/ledger';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatAmountInput, formatMoney, parseAmount } from '~/shared/lib';
import {
  Button,
  FormTextField,
  SegmentedControl,
  Sheet,
  useFormSubmit,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import { createPaymentSchema } from '../../model/paymentSchema';
import type { EditorSheetProps } from '../../model/EditorProps';

export function PaymentSheet({ editor, onClose }: EditorSheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { payment } = editor.draft;
  const { customer, totals } = editor.evaluation;
  const form = useZodForm(createPaymentSchema(t, totals.totalPaise), {
    amountPaise:
      payment.amountPaise === 0 ? '' : formatAmountInput(payment.amountPaise ?? totals.totalPaise),
    mode: payment.mode,
    splitCashPaise: payment.splitCashPaise === 0 ? '' : formatAmountInput(payment.splitCashPaise),
    upiReference: payment.upiReference ?? '',
  });
  const submitForm = useFormSubmit(form, (values) => {
    editor.updateDraft((draft) => ({ ...draft, payment: values }));
    onClose();
  });
  const { control } = form;
  const [amountText, mode, cashText] = useWatch({
    control,
    name: ['amountPaise', 'mode', 'splitCashPaise'],
  });
  const { upi: upiPaise } = splitPayment(
    { mode, amountPaise: parseAmount(amountText) ?? 0, splitCashPaise: parseAmount(cashText) ?? 0 },
    totals.totalPaise
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t('paidNow')}
      subtitle={t('billTotal', { amount: formatMoney(totals.totalPaise) })}
      footer={<Button label={translateCommon('done')} onPress={submitForm} />}>
      <SegmentedControl<DraftPayment['mode']>
        accessibilityLabel={t('paymentMode')}
        options={[
          { value: 'cash', label: translateCommon('cash') },
          { value: 'upi', label: translateCommon('upi') },
          { value: 'split', label: t('split') },
        ]}
        value={mode}
        onChange={(value) => form.setValue('mode', value, { shouldDirty: true })}
      />
      <View>
        {customer && (
          <FormTextField
            control={control}
            name="amountPaise"
            kind="amount"
            label={translateCommon('amount')}
            isLarge
            autoFocus={payment.amountPaise === 0}
            onSubmitEditing={mode === 'cash' ? submitForm : undefined}
          />
        )}
        {mode === 'split' && (
          <FormTextField
            control={control}
            name="splitCashPaise"
            kind="amount"
            label={t('cashPart')}
            hint={t('upiRest', { amount: formatMoney(upiPaise) })}
          />
        )}
        {mode !== 'cash' && (
          <View className="gap-3">
            {upiPaise > 0 && <UpiQrCard amountPaise={upiPaise} />}
            <FormTextField
              control={control}
              name="upiReference"
              kind="code"
              label={t('upiReference')}
              isOptional
              onSubmitEditing={submitForm}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}
