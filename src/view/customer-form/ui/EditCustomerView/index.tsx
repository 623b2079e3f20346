import { CustomerGuard } from '~/entity/customer';

import { EditCustomerScreen } from './EditCustomerScreen';

export function EditCustomerView({ customerId }: { customerId: string }) {
  return (
    <CustomerGuard customerId={customerId}>
      {(customer) => <EditCustomerScreen customer={customer} />}
    </CustomerGuard>
  );
}
