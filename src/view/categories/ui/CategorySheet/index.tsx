import { View } from 'react-native';
import { z } from 'zod';

import {
  countCategoryProducts,
  getCategoryName,
  listCategories,
  saveCategory,
} from '~/entity/product';
import type { CategoryRecord } from '~/shared/api';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  createTextSchema,
  FormTextField,
  Sheet,
  useFormSubmit,
  useToast,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';
import { DeleteButton } from './DeleteButton';

interface CategorySheetProps {
  /** Omitted for a new category. */
  category?: CategoryRecord;
  onClose: () => void;
}

export function CategorySheet({ category, onClose }: CategorySheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const language = useLanguage();
  const store = useShopStore();
  const { showSuccess } = useToast();
  const initialName = category ? getCategoryName(category, language) : '';
  const hasProducts = category !== undefined && countCategoryProducts(store, category.id) > 0;
  const otherNames = listCategories(store)
    .filter(({ id }) => id !== category?.id)
    .map((other) => getCategoryName(other, language).toLowerCase());
  const nameSchema = createTextSchema().refine(
    (name) => !otherNames.includes(name.toLowerCase()),
    t('duplicateName')
  );
  const form = useZodForm(z.object({ name: nameSchema }), { name: initialName });

  const submitForm = useFormSubmit(form, async ({ name }) => {
    // Saving an unchanged default name would stop it from following the language.
    if (name !== initialName) await saveCategory(store, name, category?.id);
    showSuccess(translateCommon('saved'));
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t(category ? 'edit' : 'add')}
      footer={
        <View className="flex-row gap-3">
          {category && !hasProducts && <DeleteButton category={category} onDeleted={onClose} />}
          <Button label={translateCommon('save')} className="flex-1" onPress={submitForm} />
        </View>
      }>
      <FormTextField
        control={form.control}
        name="name"
        kind="name"
        label={t('name')}
        placeholder={t('placeholder')}
        hint={hasProducts ? t('inUse') : undefined}
        autoFocus={!category}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
