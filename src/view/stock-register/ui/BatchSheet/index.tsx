import { formatBatchLabel } from '~/entity/product';
import { reportMessages, type BatchStockRow, type ProductStockRow } from '~/entity/report';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { joinDetails } from '~/shared/lib';
import { List, Sheet } from '~/shared/ui';

import { QuantityGrid } from '../QuantityGrid';

interface BatchSheetProps {
  row: ProductStockRow;
  onClose: () => void;
}

/** The register of one product, by batch. */
export function BatchSheet({ row: { product, batches }, onClose }: BatchSheetProps) {
  const t = useTranslation(reportMessages);
  const language = useLanguage();
  const formatter = useFormatter();

  function formatSubtitle({ batch, valuePaise }: BatchStockRow): string {
    return joinDetails([
      formatter.formatUnit(product.unit),
      batch.expiryDate && `${t('expiryDate')} ${formatter.formatDate(batch.expiryDate)}`,
      valuePaise === null && t('noCost'),
    ]);
  }

  return (
    <Sheet isOpen onClose={onClose} title={product.name} isScrollable={false}>
      <List
        items={batches}
        getKey={({ batch }) => batch.id}
        renderItem={(row) => (
          <QuantityGrid
            title={formatBatchLabel(row.batch.batchNumber, language)}
            subtitle={formatSubtitle(row)}
            row={row}
          />
        )}
      />
    </Sheet>
  );
}
