import { router } from 'expo-router';

import { batchMessages, ExpiryBadge, formatBatchLabel, type BatchStock } from '~/entity/product';
import type { Unit } from '~/shared/api';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney, joinDetails } from '~/shared/lib';
import { Badge, ListRow } from '~/shared/ui';

import { messages } from '../../locales';

export function BatchRow({ batch, stockMilli, unit }: BatchStock & { unit: Unit }) {
  const t = useTranslation(messages);
  const translateBatch = useTranslation(batchMessages);
  const language = useLanguage();
  const { formatDate, formatQuantityWithUnit } = useFormatter();
  const { id, batchNumber, expiryDate, mrpPaise } = batch;
  const details = [
    expiryDate === null
      ? translateBatch('withoutExpiry')
      : translateBatch('expiresOn', { date: formatDate(expiryDate) }),
    mrpPaise !== null && `${translateBatch('mrp')}\u00a0${formatMoney(mrpPaise)}`,
  ];
  return (
    <ListRow
      title={formatBatchLabel(batchNumber, language)}
      subtitle={joinDetails(details)}
      value={formatQuantityWithUnit(stockMilli, unit)}
      valueCaption={
        stockMilli < 0 ? (
          <Badge tone="danger" label={t('needsCount')} />
        ) : (
          stockMilli > 0 && <ExpiryBadge expiryDate={expiryDate} />
        )
      }
      hasChevron
      onPress={() => router.navigate(`/batches/${id}`)}
    />
  );
}
