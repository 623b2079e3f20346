import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { getCategoryName, listCategories } from '~/entity/product';
import { zUnit } from '~/shared/api';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { useShopValue } from '~/shared/storage';
import { FormSelectField } from '~/shared/ui';

import { messages } from '../../locales';
import { replaceSuggestions, type ProductInput } from '../../model/productInput';

/** With `shouldSuggest`, choosing a category fills in its usual HSN, GST rate and unit. */
export function CategoryFields({ shouldSuggest }: { shouldSuggest: boolean }) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatUnit } = useFormatter();
  const categories = useShopValue(listCategories);
  const { control, getValues, setValue } = useFormContext<ProductInput>();
  const categoryId = useWatch({ control, name: 'categoryId' });

  function applySuggestions(nextCategoryId: string) {
    const getKind = (id: string) => categories.find((category) => category.id === id)?.kind ?? null;
    const input = replaceSuggestions(getValues(), getKind(categoryId), getKind(nextCategoryId));
    setValue('hsn', input.hsn);
    setValue('gstRate', input.gstRate);
    setValue('unit', input.unit);
  }

  return (
    <View className="flex-row gap-3">
      <FormSelectField
        control={control}
        name="categoryId"
        label={t('category')}
        className="flex-1"
        options={categories.map((category) => ({
          value: category.id,
          label: getCategoryName(category, language),
        }))}
        onChange={shouldSuggest ? applySuggestions : undefined}
      />
      <FormSelectField
        control={control}
        name="unit"
        label={t('unit')}
        className="flex-1"
        options={zUnit.options.map((value) => ({ value, label: formatUnit(value) }))}
      />
    </View>
  );
}
