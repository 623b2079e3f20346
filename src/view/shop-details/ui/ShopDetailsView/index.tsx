import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { formatBillNumber } from '~/entity/bill/core';
import { LICENCE_FIELDS, ShopSetupFields, updateShop, useShopDetailsForm } from '~/entity/shop';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  FormSwitchRow,
  FormTextField,
  Notice,
  Screen,
  SectionHeader,
  useFormSubmit,
  useGoBack,
  useToast,
  useUnsavedChangesGuard,
} from '~/shared/ui';

import { messages } from '../../locales';

export function ShopDetailsView() {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const store = useShopStore();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const form = useShopDetailsForm(store.shop);
  const { control } = form;
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (details) => {
    await updateShop(store, details);
    showSuccess(translateCommon('saved'));
    disableGuard();
    goBack();
  });

  function formatNextBillNumber(prefix: string): string {
    return formatBillNumber(prefix, store.session.deviceLetter, store.getNextSequence('bill'));
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button label={translateCommon('save')} onPress={submitForm} />}>
      <Notice tone="secondary" message={t('intro')} />
      <View>
        <FormProvider {...form}>
          <ShopSetupFields formatNextBillNumber={formatNextBillNumber} />
        </FormProvider>
        <FormTextField
          control={control}
          name="address"
          kind="note"
          label={translateCommon('address')}
          isOptional
        />
        <FormTextField
          control={control}
          name="upiId"
          kind="email"
          label={t('upiId')}
          hint={t('upiIdHint')}
          isOptional
        />
        <SectionHeader size="large" title={t('licences')} />
        {LICENCE_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            kind="code"
            label={t(name)}
            isOptional
          />
        ))}
        <SectionHeader size="large" title={t('bills')} />
        <FormTextField
          control={control}
          name="billTerms"
          kind="note"
          label={t('billTerms')}
          isOptional
        />
        <FormSwitchRow
          control={control}
          name="isRoundOffEnabled"
          label={t('roundOff')}
          description={t('roundOffHint')}
        />
        <FormSwitchRow
          control={control}
          name="isComposition"
          label={t('composition')}
          description={t('compositionHint')}
        />
      </View>
    </Screen>
  );
}
