import type { ReactNode } from 'react';

import type { CustomerRecord } from '~/shared/api';
import { useShopStore } from '~/shared/storage';

import { findCustomer } from '../../api/findCustomer';
import { CustomerNotFound } from '../CustomerNotFound';

interface CustomerGuardProps {
  customerId: string;
  children: (customer: CustomerRecord) => ReactNode;
}

/** Renders a customer's screen, or a "not found" screen for an erased or unknown id. */
export function CustomerGuard({ customerId, children }: CustomerGuardProps): ReactNode {
  const customer = findCustomer(useShopStore(), customerId);
  return customer ? children(customer) : <CustomerNotFound />;
}
