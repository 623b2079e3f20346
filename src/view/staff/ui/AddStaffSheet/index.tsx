import { View } from 'react-native';
import { object } from 'zod';

import { useActiveShop } from '~/entity/auth';
import { addMember } from '~/entity/member';
import { ApiError } from '~/shared/api';
import { commonMessages, useTranslation } from '~/shared/i18n';
import {
  Button,
  createTextSchema,
  FormTextField,
  createOptionalSchema,
  phoneSchema,
  Sheet,
  useFormSubmit,
  useToast,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';

const schema = object({ phone: phoneSchema, name: createOptionalSchema(createTextSchema()) });

export function AddStaffSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { store, client, scheduler } = useActiveShop();
  const { showSuccess } = useToast();
  const form = useZodForm(schema, { phone: '', name: '' });

  const submitForm = useFormSubmit(form, async (values) => {
    if (store.state.members.some(({ phone, isActive }) => isActive && phone === values.phone)) {
      return form.setError('phone', { message: t('alreadyMember') });
    }
    try {
      await addMember(client, values);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'phone_in_other_shop') throw error;
      return form.setError('phone', { message: t('otherShop') });
    }
    await scheduler.syncNow();
    showSuccess(t('added'));
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('add')}
      isDirty={form.formState.isDirty}
      footer={<Button label={translateCommon('save')} onPress={submitForm} />}>
      <View>
        <FormTextField
          control={form.control}
          name="phone"
          kind="phone"
          label={translateCommon('mobileNumber')}
        />
        <FormTextField
          control={form.control}
          name="name"
          kind="name"
          label={t('name')}
          hint={t('nameHint')}
          isOptional
          onSubmitEditing={submitForm}
        />
      </View>
    </Sheet>
  );
}
