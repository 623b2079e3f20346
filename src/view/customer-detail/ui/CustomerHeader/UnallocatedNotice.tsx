import { useState } from 'react';

import { sumRemainingPaise, type Ledger } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Notice } from '~/shared/ui';
import { RefundSheet } from '~/widget/corrections';

import { messages } from '../../locales';

export function UnallocatedNotice({ customerId, ledger }: { customerId: string; ledger: Ledger }) {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const unallocatedPaise = sumRemainingPaise(ledger.openCredits);
  const action = isOwner && { actionLabel: t('refund'), onPress: () => setIsRefundOpen(true) };
  return (
    <>
      {unallocatedPaise > 0 && (
        <Notice
          icon="wallet-outline"
          message={t('unallocatedNotice', { amount: formatMoney(unallocatedPaise) })}
          {...action}
        />
      )}
      <RefundSheet
        customerId={customerId}
        isOpen={isRefundOpen}
        onClose={() => setIsRefundOpen(false)}
      />
    </>
  );
}
