import { Keyboard, View } from 'react-native';

import {
  CashLimitNotice,
  formatBalance,
  getOutstanding,
  PaymentModeControl,
  UpiQrCard,
} from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatAmountInput, formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, FormTextField, Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import type { SavedPayment } from '../PaymentSavedSheet';
import { AmountChips } from './AmountChips';
import { PaymentDateChip } from './PaymentDateChip';
import { PaymentPreview } from './PaymentPreview';
import { usePaymentForm } from './usePaymentForm';

interface PaymentFormSheetProps {
  customer: CustomerRecord;
  onSaved: (payment: SavedPayment) => void;
  onClose: () => void;
}

export function PaymentFormSheet({ customer, onSaved, onClose }: PaymentFormSheetProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const language = useLanguage();
  const { form, submitForm, amountPaise, mode, date } = usePaymentForm(customer.id, onSaved);
  const outstandingPaise = getOutstanding(store, customer.id);

  function setAmount(paise: number) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('amountPaise', formatAmountInput(paise), options);
  }

  const footer = (
    <>
      {/* During the save, the day's total would count this payment twice. */}
      {mode === 'cash' && !form.formState.isSubmitting && (
        <CashLimitNotice customerId={customer.id} date={date} cashPaise={amountPaise} />
      )}
      <Button
        label={amountPaise > 0 ? t('saveAmount', { amount: formatMoney(amountPaise) }) : t('save')}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      isDirty={form.formState.isDirty}
      onClose={onClose}
      title={t('title')}
      subtitle={`${customer.name} · ${formatBalance(outstandingPaise, language)}`}
      footer={footer}>
      <View className="gap-1">
        <View>
          <FormTextField
            isLarge
            control={form.control}
            name="amountPaise"
            kind="amount"
            label={t('amount')}
            onSubmitEditing={Keyboard.dismiss}
          />
          <AmountChips outstandingPaise={outstandingPaise} onSelect={setAmount} />
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <PaymentModeControl value={mode} onChange={(value) => form.setValue('mode', value)} />
          </View>
          {store.isOwner && (
            <PaymentDateChip value={date} onChange={(value) => form.setValue('date', value)} />
          )}
        </View>
      </View>
      {mode === 'upi' && (
        <View className="gap-2">
          <UpiQrCard amountPaise={amountPaise} />
          <FormTextField
            isOptional
            control={form.control}
            name="upiReference"
            kind="code"
            label={t('upiReference')}
            onSubmitEditing={Keyboard.dismiss}
          />
        </View>
      )}
      <PaymentPreview customerId={customer.id} amountPaise={amountPaise} date={date} />
    </Sheet>
  );
}
