import type { ReactNode } from 'react';

import { commonMessages, useTranslation } from '~/shared/i18n';
import { Button, EmptyState, Screen, useGoBack } from '~/shared/ui';

import { messages } from '../../locales';
import type { ProductStock } from '../../model/ProductStock';
import { useInventory } from '../useInventory';

interface ProductLoaderProps {
  productId: string | undefined;
  children: (stock: ProductStock) => ReactNode;
}

/** Renders `children` for the product, or a whole screen that says it does not exist. */
export function ProductLoader({ productId = '', children }: ProductLoaderProps): ReactNode {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const goBack = useGoBack();
  const stock = useInventory().productsById.get(productId);
  if (stock) return children(stock);
  return (
    <Screen hasBackButton={false}>
      <EmptyState
        icon="cube-outline"
        tone="secondary"
        title={t('notFoundTitle')}
        message={t('notFoundMessage')}>
        <Button variant="secondary" label={translateCommon('back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
