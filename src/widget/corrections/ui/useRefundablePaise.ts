import { readRefundablePaise, type RefundSource } from '~/entity/ledger';
import { useShopQuery } from '~/shared/storage';

export function useRefundablePaise(source: RefundSource) {
  return useShopQuery(['refundablePaise', source.customerId, source.bill?.id], (store) =>
    readRefundablePaise(store, source)
  );
}
