import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { FormTextField, SegmentedControl } from '~/shared/ui';

import { messages } from '../../locales';
import type { CustomerFormInput, CustomerFormOutput } from '../../model/customerSchema';

export function OpeningBalanceFields({
  control,
}: {
  control: Control<CustomerFormInput, unknown, CustomerFormOutput>;
}) {
  const t = useTranslation(messages);
  const { field } = useController({ control, name: 'openingKind' });
  return (
    <View className="gap-2">
      <SegmentedControl
        accessibilityLabel={t('openingKind')}
        options={[
          { value: 'dues', label: t('customerOwes') },
          { value: 'advance', label: t('hasAdvance') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="openingAmount"
        kind="amount"
        label={t(field.value === 'dues' ? 'openingDues' : 'openingAdvance')}
        hint={t('openingHint')}
        isOptional
      />
    </View>
  );
}
