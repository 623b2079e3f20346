import { useFormState, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { commonMessages, useTranslation } from '~/shared/i18n';
import { parsePhone } from '~/shared/lib';
import { useShopStore, useShopValue } from '~/shared/storage';
import { FormSelectField, FormTextField, MoreDetails, useStateOptions } from '~/shared/ui';

import { indexCustomersByPhone } from '../../api/indexCustomersByPhone';
import { messages } from '../../locales';
import type { CustomerFormInput, CustomerFormOutput } from '../../model/customerSchema';
import { OpeningBalanceFields } from './OpeningBalanceFields';

interface CustomerFieldsProps {
  control: Control<CustomerFormInput, unknown, CustomerFormOutput>;
  /** The customer being edited. */
  customerId?: string;
}

export function CustomerFields({ control, customerId }: CustomerFieldsProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { isOwner } = useShopStore();
  const stateOptions = useStateOptions();
  const { errors, defaultValues } = useFormState({ control });
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const otherCustomer = useShopValue(indexCustomersByPhone)
    .get(phone)
    ?.find(({ id }) => id !== customerId);
  const hasDetails = Boolean(defaultValues?.gstin || defaultValues?.address);

  return (
    <View>
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('name')}
        autoFocus={!customerId}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={translateCommon('mobileNumber')}
        hint={otherCustomer && t('phoneInUse', { name: otherCustomer.name })}
        isOptional
      />
      <FormTextField control={control} name="village" kind="name" label={t('village')} isOptional />
      {isOwner && <OpeningBalanceFields control={control} />}
      <MoreDetails shouldExpand={hasDetails || Boolean(errors.gstin ?? errors.address)}>
        <FormTextField control={control} name="gstin" kind="code" label={t('gstin')} isOptional />
        <FormSelectField
          control={control}
          name="stateCode"
          label={translateCommon('state')}
          options={stateOptions}
        />
        <FormTextField
          control={control}
          name="address"
          kind="note"
          label={translateCommon('address')}
          isOptional
        />
      </MoreDetails>
    </View>
  );
}
