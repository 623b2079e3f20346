import { deleteCategory, getCategoryName } from '~/entity/product';
import type { CategoryRecord } from '~/shared/api';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, requestConfirmation, useToast } from '~/shared/ui';

import { messages } from '../../locales';

interface DeleteButtonProps {
  category: CategoryRecord;
  onDeleted: () => void;
}

export function DeleteButton({ category, onDeleted }: DeleteButtonProps) {
  const t = useTranslation(messages);
  const label = useTranslation(commonMessages)('delete');
  const language = useLanguage();
  const store = useShopStore();
  const { showSuccess } = useToast();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { name: getCategoryName(category, language) }),
      message: t('deleteMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCategory(store, category);
    showSuccess(t('deleted'));
    onDeleted();
  }

  return <Button variant="danger" label={label} className="flex-1" onPress={confirmDeletion} />;
}
