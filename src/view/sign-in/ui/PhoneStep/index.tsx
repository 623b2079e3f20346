import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { LANGUAGE_NAMES, useLanguage, useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import {
  Button,
  FormTextField,
  LanguageSheet,
  Logo,
  Notice,
  phoneSchema,
  Screen,
  Text,
  useFormSubmit,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import { describeSignInError } from '../../model/describeSignInError';
import { SignOutNotice } from '../SignOutNotice';
import type { SignInFlow } from '../useSignIn';

const schema = z.object({ phone: phoneSchema });

export function PhoneStep({ flow }: { flow: SignInFlow }) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const form = useZodForm(schema, { phone: flow.lastPhone ? formatPhone(flow.lastPhone) : '' });
  const submitForm = useFormSubmit(form, ({ phone }) => flow.requestCode(phone));
  return (
    <Screen
      hasBackButton={false}
      actions={
        <Button
          variant="text"
          icon="language-outline"
          label={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
          className="mr-2"
        />
      }
      footer={
        <Button
          label={t('sendCode')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <Logo size={56} />
      <View>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <Text color="secondary">{t('intro')}</Text>
      </View>
      <SignOutNotice />
      {flow.error && <Notice tone="danger" message={describeSignInError(flow.error, t)} />}
      <FormTextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('phone')}
        hint={t('staffHint')}
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Screen>
  );
}
