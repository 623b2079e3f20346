import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import { ExpiryBadge, formatBatchLabel, useInventory, type BatchStock } from '~/entity/product';
import type { ProductRecord } from '~/shared/api';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney, joinDetails } from '~/shared/lib';
import { OptionRow, Sheet } from '~/shared/ui';

import { messages } from '../../locales';

interface BatchSheetProps {
  product: ProductRecord;
  batchId: string;
  onSelect: (batchId: string) => void;
  onClose: () => void;
}

/** Lists the batches that have stock. An expired one is shown, but cannot be chosen. */
export function BatchSheet({ product, batchId, onSelect, onClose }: BatchSheetProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const language = useLanguage();
  const { formatDate, formatQuantityWithUnit } = useFormatter();
  const batches = useInventory().productsById.get(product.id)?.batches ?? [];

  function describeBatch({ batch, stockMilli }: BatchStock): string {
    return joinDetails([
      formatQuantityWithUnit(stockMilli, product.unit),
      batch.expiryDate && translateBill('expiryDate', { date: formatDate(batch.expiryDate) }),
      batch.mrpPaise !== null && t('mrp', { amount: formatMoney(batch.mrpPaise) }),
    ]);
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('chooseBatch')} subtitle={product.name}>
      <View role="radiogroup" aria-label={t('chooseBatch')}>
        {batches
          .filter(({ batch, stockMilli }) => stockMilli > 0 || batch.id === batchId)
          .map((batchStock) => (
            <OptionRow
              key={batchStock.batch.id}
              role="radio"
              label={formatBatchLabel(batchStock.batch.batchNumber, language)}
              badge={<ExpiryBadge expiryDate={batchStock.batch.expiryDate} />}
              description={describeBatch(batchStock)}
              isChecked={batchStock.batch.id === batchId}
              isDisabled={batchStock.expiryState === 'expired'}
              onPress={() => {
                onClose();
                onSelect(batchStock.batch.id);
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
