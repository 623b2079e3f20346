import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  ADJUSTMENT_REASONS,
  adjustStock,
  batchMessages,
  computeAdjustedStock,
  getBatchStock,
  getExpiryState,
} from '~/entity/product';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatQuantity, parseQuantityOrZero } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  Chip,
  Field,
  FormTextField,
  Sheet,
  useFormSubmit,
  useToast,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import { createAdjustmentSchema } from '../../model/createAdjustmentSchema';
import type { BatchProps } from '../../model/BatchProps';

export function AdjustSheet({ product, batch, onClose }: BatchProps & { onClose: () => void }) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const translateCommon = useTranslation(commonMessages);
  const { formatUnit, formatQuantityWithUnit } = useFormatter();
  const store = useShopStore();
  const { showSuccess } = useToast();
  const stockMilli = getBatchStock(store, batch.id);
  const stockText = formatQuantityWithUnit(stockMilli, product.unit);
  const hasExpiredStock =
    stockMilli > 0 && getExpiryState(batch.expiryDate, store.getToday()) === 'expired';
  const form = useZodForm(
    createAdjustmentSchema(stockMilli, t('exceedsStock', { quantity: stockText })),
    {
      reason: hasExpiredStock ? 'expired' : 'countDifference',
      quantityMilli: hasExpiredStock ? formatQuantity(stockMilli) : '',
      note: '',
    }
  );
  const { control, formState } = form;
  const [reason, quantityText] = useWatch({ control, name: ['reason', 'quantityMilli'] });

  const submitForm = useFormSubmit(form, async (adjustment) => {
    await adjustStock(store, batch.id, adjustment);
    showSuccess(t('adjusted'));
    onClose();
  });

  function getHint(): string | undefined {
    const quantityMilli = parseQuantityOrZero(quantityText);
    if (quantityMilli === null) return undefined;
    const adjustedMilli = computeAdjustedStock(stockMilli, { reason, quantityMilli });
    return t('stockAfter', { quantity: formatQuantityWithUnit(adjustedMilli, product.unit) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title={t('adjust')}
      subtitle={`${translateBatch('inStock')}: ${stockText}`}
      footer={<Button label={translateCommon('save')} onPress={submitForm} />}>
      <View>
        <Field label={t('reason')}>
          <View role="radiogroup" aria-label={t('reason')} className="flex-row flex-wrap gap-x-2">
            {ADJUSTMENT_REASONS.map((value) => (
              <Chip
                key={value}
                label={t(value)}
                isSelected={value === reason}
                onPress={() => {
                  form.setValue('reason', value);
                  form.clearErrors();
                }}
              />
            ))}
          </View>
        </Field>
        <FormTextField
          control={control}
          name="quantityMilli"
          kind="quantity"
          label={t(reason === 'countDifference' ? 'countedQuantity' : 'removedQuantity')}
          suffix={formatUnit(product.unit)}
          hint={getHint()}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('note')}
          isOptional
          onSubmitEditing={submitForm}
        />
      </View>
    </Sheet>
  );
}
