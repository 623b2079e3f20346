import type { RefundSource } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { EmptyState, QueryResult, Sheet, Skeleton } from '~/shared/ui';

import { messages } from '../../locales';
import { useRefundablePaise } from '../useRefundablePaise';
import { RefundForm } from './RefundForm';

interface RefundSheetProps extends RefundSource {
  isOpen: boolean;
  onClose: () => void;
}

/** Records money handed back from a customer's or a walk-in bill's unallocated credit. */
export function RefundSheet({ isOpen, onClose, ...source }: RefundSheetProps) {
  const t = useTranslation(messages);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('refundTitle')}>
      <RefundContent source={source} onSaved={onClose} />
    </Sheet>
  );
}

function RefundContent({ source, onSaved }: { source: RefundSource; onSaved: () => void }) {
  const t = useTranslation(messages);
  return (
    <QueryResult query={useRefundablePaise(source)} skeleton={<Skeleton rowCount={3} />}>
      {(refundablePaise) =>
        refundablePaise > 0 ? (
          <RefundForm source={source} refundablePaise={refundablePaise} onSaved={onSaved} />
        ) : (
          <EmptyState
            isCompact
            icon="wallet-outline"
            title={t('nothingToRefund')}
            message={t('nothingToRefundMessage')}
          />
        )
      }
    </QueryResult>
  );
}
