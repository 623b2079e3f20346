import type { ReactNode } from 'react';

import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { EmptyState, Screen } from '~/shared/ui';

import { findCustomer } from '../../api/findCustomer';
import { messages } from '../../locales';

interface CustomerGuardProps {
  customerId: string;
  children: (customer: CustomerRecord) => ReactNode;
}

/** Renders a customer's screen, or a "not found" screen for an erased or unknown id. */
export function CustomerGuard({ customerId, children }: CustomerGuardProps): ReactNode {
  const t = useTranslation(messages);
  const customer = findCustomer(useShopStore(), customerId);
  if (customer) return children(customer);
  return (
    <Screen>
      <EmptyState
        icon="person-outline"
        tone="secondary"
        title={t('notFound')}
        message={t('notFoundMessage')}
      />
    </Screen>
  );
}
