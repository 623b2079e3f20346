import { router } from 'expo-router';

import { BillRow, getBillPath } from '~/entity/bill';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { Amount, IconTile, ListRow } from '~/shared/ui';

import { reportMessages } from '../../locales';
import type { SaleDocument } from '../../model/SaleDocument';

interface SaleDocumentRowProps {
  saleDocument: SaleDocument;
  isGroupedByDate?: boolean;
}

/** A bill, or a credit note that opens its bill. */
export function SaleDocumentRow({ saleDocument, isGroupedByDate }: SaleDocumentRowProps) {
  const t = useTranslation(reportMessages);
  const translateCommon = useTranslation(commonMessages);
  const { record, bill, isCancelled, totalPaise } = saleDocument;
  if (record.type === 'bill') {
    return <BillRow entry={{ bill, isCancelled }} isGroupedByDate={isGroupedByDate} />;
  }
  return (
    <ListRow
      leading={<IconTile icon="arrow-undo-outline" tone="warning" shape="circle" />}
      title={bill.buyer?.name ?? translateCommon('walkIn')}
      subtitle={record.number}
      value={<Amount paise={totalPaise} className={isCancelled ? 'line-through' : ''} />}
      valueCaption={t('goodsReturned')}
      onPress={() => router.navigate(getBillPath(bill))}
    />
  );
}
