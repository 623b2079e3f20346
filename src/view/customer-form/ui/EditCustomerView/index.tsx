import { useLocalSearchParams } from 'expo-router';
import { CustomerGuard } from '~/entity/customer';

import { EditCustomerScreen } from './EditCustomerScreen';

export function EditCustomerView() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <CustomerGuard customerId={customerId}>
      {(customer) => <EditCustomerScreen customer={customer} />}
    </CustomerGuard>
  );
}
