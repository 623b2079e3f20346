import { useLocalSearchParams } from 'expo-router';
import { CustomerGuard } from '~/entity/customer';

import { CustomerScreen } from './CustomerScreen';

export function CustomerDetailView() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <CustomerGuard customerId={customerId}>
      {(customer) => <CustomerScreen customer={customer} />}
    </CustomerGuard>
  );
}
