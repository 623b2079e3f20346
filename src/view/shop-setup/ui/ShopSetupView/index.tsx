import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { useAuthController, useAuthState } from '~/entity/auth';
import { formatBillNumber } from '~/entity/bill/core';
import { ShopSetupFields, useShopSetupForm } from '~/entity/shop';
import { ApiError } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import {
  Button,
  confirmDiscard,
  Notice,
  Screen,
  Text,
  useAndroidBack,
  useFormSubmit,
  useToast,
} from '~/shared/ui';

import { messages } from '../../locales';

/** The server gives this letter to a shop's first device. */
const FIRST_DEVICE_LETTER = 'O';

function getErrorKey(error: ApiError) {
  if (error.code === 'phone_in_other_shop') return 'phoneInOtherShop';
  return error.isAccessRefused ? 'setupExpired' : 'unreachable';
}

export function ShopSetupView() {
  const t = useTranslation(messages);
  const controller = useAuthController();
  const state = useAuthState();
  const { showError } = useToast();
  const form = useShopSetupForm(state.status === 'needsShop' ? state.phone : '');
  const { isDirty } = form.formState;

  const submitForm = useFormSubmit(form, async (details) => {
    try {
      await controller.createShop(details);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showError(t(getErrorKey(error)));
    }
  });

  async function leaveSetup() {
    if (!isDirty || (await confirmDiscard())) await controller.signOut();
  }

  useAndroidBack(true, leaveSetup);

  return (
    <Screen
      title={t('title')}
      onBack={() => void leaveSetup()}
      footer={<Button label={t('submit')} onPress={submitForm} />}>
      <Text color="secondary">{t('intro')}</Text>
      <View>
        <FormProvider {...form}>
          <ShopSetupFields
            formatNextBillNumber={(prefix) => formatBillNumber(prefix, FIRST_DEVICE_LETTER, 1)}
          />
        </FormProvider>
      </View>
      <Notice tone="secondary" message={t('staffNotice')} />
    </Screen>
  );
}
