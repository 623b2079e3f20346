import { useFormContext, useWatch } from 'react-hook-form';

import { commonMessages, useTranslation } from '~/shared/i18n';
import { parseBillPrefix } from '~/shared/lib';
import { FormSelectField, FormTextField, useStateOptions } from '~/shared/ui';

import { messages } from '../../locales';
import type { ShopSetupInput } from '../../model/shopSchemas';

interface ShopSetupFieldsProps {
  formatNextBillNumber: (billPrefix: string) => string;
}

/** The fields that Shop setup and Shop details share. Needs an enclosing `FormProvider`. */
export function ShopSetupFields({ formatNextBillNumber }: ShopSetupFieldsProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const stateOptions = useStateOptions();
  const { control } = useFormContext<ShopSetupInput>();
  const billPrefix = parseBillPrefix(useWatch({ control, name: 'billPrefix' }));
  return (
    <>
      <FormTextField control={control} name="name" kind="name" label={t('name')} />
      <FormTextField control={control} name="phone" kind="phone" label={t('phone')} />
      <FormTextField
        control={control}
        name="gstin"
        kind="code"
        label={t('gstin')}
        hint={t('gstinHint')}
        isOptional
      />
      <FormSelectField
        control={control}
        name="stateCode"
        label={translateCommon('state')}
        options={stateOptions}
      />
      <FormTextField
        control={control}
        name="billPrefix"
        kind="code"
        label={t('billPrefix')}
        hint={
          billPrefix
            ? t('billPrefixHint', { billNumber: formatNextBillNumber(billPrefix) })
            : t('invalidBillPrefix')
        }
      />
    </>
  );
}
