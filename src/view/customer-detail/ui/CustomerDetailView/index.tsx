import { CustomerGuard } from '~/entity/customer';

import { CustomerScreen } from './CustomerScreen';

export function CustomerDetailView({ customerId }: { customerId: string }) {
  return (
    <CustomerGuard customerId={customerId}>
      {(customer) => <CustomerScreen customer={customer} />}
    </CustomerGuard>
  );
}
