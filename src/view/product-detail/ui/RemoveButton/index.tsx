import { isProductBilled, removeProduct } from '~/entity/product';
import type { ProductRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, requestConfirmation, useGoBack, useToast } from '~/shared/ui';

import { messages } from '../../locales';

export function RemoveButton({ product }: { product: ProductRecord }) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const action = isProductBilled(store, product.id) ? 'archive' : 'delete';

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}Title`, { name: product.name }),
      message: t(`${action}Message`),
      confirmLabel: t(action),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeProduct(store, product.id);
    showSuccess(t(`${action}d`));
    goBack();
  }

  return (
    <Button
      variant="neutral"
      icon={action === 'archive' ? 'archive-outline' : 'trash-outline'}
      label={t(action)}
      onPress={confirmRemoval}
    />
  );
}
