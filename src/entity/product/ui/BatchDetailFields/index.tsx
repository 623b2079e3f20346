import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import type { Unit } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { FormTextField } from '~/shared/ui';

import { batchMessages } from '../../locales/batch';
import { batchSchema } from '../../model/batchSchemas';
import { ExpiryField } from '../ExpiryField';

/** Expiry, cost and MRP. Needs a `FormProvider` whose schema includes `batchSchema`. */
export function BatchDetailFields({ unit }: { unit: Unit }) {
  const t = useTranslation(batchMessages);
  const { formatUnit } = useFormatter();
  const { control } = useFormContext<z.input<typeof batchSchema>>();
  const { field, fieldState } = useController({ control, name: 'expiryDate' });
  const amountProps = {
    control,
    kind: 'amount',
    hint: t('perUnit', { unit: formatUnit(unit) }),
    isOptional: true,
    className: 'flex-1',
  } as const;
  return (
    <>
      <ExpiryField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <View className="flex-row gap-3">
        <FormTextField {...amountProps} name="costPaise" label={t('cost')} />
        <FormTextField {...amountProps} name="mrpPaise" label={t('mrp')} />
      </View>
    </>
  );
}
