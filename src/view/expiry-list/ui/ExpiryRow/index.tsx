import { router } from 'expo-router';

import { CategoryIcon, formatBatchLabel } from '~/entity/product';
import { reportMessages } from '~/entity/report';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { ListRow } from '~/shared/ui';

import type { ExpiringBatch } from '../../api/listExpiringBatches';

export function ExpiryRow({ row }: { row: ExpiringBatch }) {
  const t = useTranslation(reportMessages);
  const language = useLanguage();
  const formatter = useFormatter();
  const { product, batch, expiryDate, stockMilli, valuePaise } = row;
  return (
    <ListRow
      leading={<CategoryIcon categoryId={product.categoryId} />}
      title={product.name}
      subtitle={`${formatter.formatDate(expiryDate)} · ${formatBatchLabel(batch.batchNumber, language)}`}
      value={formatter.formatQuantityWithUnit(stockMilli, product.unit)}
      valueCaption={valuePaise === null ? t('noCost') : formatMoney(valuePaise)}
      onPress={() => router.navigate(`/batches/${batch.id}`)}
    />
  );
}
