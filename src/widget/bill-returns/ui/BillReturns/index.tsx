import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { BillDetails } from '~/entity/bill';
import { hasReturnableLines, listRemainingQuantities } from '~/entity/sales-return';
import type { SalesReturnRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';
import { CreditNoteSheet } from './CreditNoteSheet';
import { OverReturnWarning } from './OverReturnWarning';
import { ReturnRow } from './ReturnRow';

/** A bill's credit notes and the owner's button. Cancelling a bill revokes its returns. */
export function BillReturns({ details }: { details: BillDetails }) {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const [openedReturn, setOpenedReturn] = useState<SalesReturnRecord | null>(null);
  const { bill, isCancelled, returns, refunds } = details;
  if (isCancelled) return null;

  const remainingQuantities = listRemainingQuantities(bill, returns);
  return (
    <>
      {isOwner && <OverReturnWarning bill={bill} remainingQuantities={remainingQuantities} />}
      {returns.length > 0 && (
        <View>
          <SectionHeader title={t('title')} />
          {returns.map((salesReturn) => (
            <ReturnRow
              key={salesReturn.id}
              salesReturn={salesReturn}
              refunds={refunds}
              onPress={() => setOpenedReturn(salesReturn)}
            />
          ))}
        </View>
      )}
      {isOwner && hasReturnableLines(details) && (
        <Button
          variant="neutral"
          icon="return-down-back-outline"
          label={t('returnGoods')}
          onPress={() => router.navigate(`/bills/${bill.id}/return?date=${bill.date}`)}
        />
      )}
      {openedReturn && (
        <CreditNoteSheet
          bill={bill}
          salesReturn={openedReturn}
          onClose={() => setOpenedReturn(null)}
        />
      )}
    </>
  );
}
