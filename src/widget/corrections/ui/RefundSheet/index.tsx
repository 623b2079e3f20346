import type { RefundSource } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { EmptyState, ErrorState, Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import { useRefundablePaise } from '../useRefundablePaise';
import { RefundFormSheet } from './RefundFormSheet';

interface RefundProps extends RefundSource {
  onClose: () => void;
}

/** Records a refund from a customer's or a walk-in bill's unallocated credit. */
export function RefundSheet({ isOpen, ...props }: RefundProps & { isOpen: boolean }) {
  return isOpen ? <OpenRefundSheet {...props} /> : null;
}

function OpenRefundSheet({ onClose, ...source }: RefundProps) {
  const t = useTranslation(messages);
  const { data: refundablePaise, isPending, isError, refetch } = useRefundablePaise(source);

  if (isPending) return null;
  if (refundablePaise) {
    return <RefundFormSheet source={source} refundablePaise={refundablePaise} onClose={onClose} />;
  }
  return (
    <Sheet isOpen onClose={onClose} title={t('refundTitle')}>
      {isError ? (
        <ErrorState onRetry={() => refetch()} />
      ) : (
        <EmptyState
          isCompact
          icon="wallet-outline"
          title={t('nothingToRefund')}
          message={t('nothingToRefundMessage')}
        />
      )}
    </Sheet>
  );
}
