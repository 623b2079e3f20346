import { router } from 'expo-router';
import { View } from 'react-native';

import { CategoryIcon, ExpiryBadge, formatBatchLabel } from '~/entity/product';
import { reportMessages } from '~/entity/report';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { ListRow, Text } from '~/shared/ui';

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
      subtitle={
        <View>
          <Text variant="caption" color="secondary">
            {formatter.formatDate(expiryDate)} · {formatBatchLabel(batch.batchNumber, language)}
          </Text>
          <ExpiryBadge expiryDate={expiryDate} />
        </View>
      }
      value={formatter.formatQuantityWithUnit(stockMilli, product.unit)}
      valueCaption={valuePaise === null ? t('noCost') : formatMoney(valuePaise)}
      onPress={() => router.navigate(`/batches/${batch.id}`)}
    />
  );
}
