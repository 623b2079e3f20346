import { useTranslation } from '~/shared/i18n';
import { Badge } from '~/shared/ui';

import { messages } from '../../locales';
import { stockStatusMessages } from '../../locales/status';
import type { ProductStock } from '../../model/ProductStock';
import { ExpiryBadge } from '../ExpiryBadge';

/** One badge for each status of `stock`. The parent lays them out. */
export function ProductBadges({ stock }: { stock: ProductStock }) {
  const t = useTranslation(messages);
  const translateStatus = useTranslation(stockStatusMessages);
  const { status, isArchived, sellableBatches } = stock;
  if (isArchived) return <Badge tone="secondary" label={translateStatus('archived')} />;
  return (
    <>
      {status.negativeStock && <Badge tone="danger" label={translateStatus('negativeStock')} />}
      {status.lowStock && <Badge tone="danger" label={translateStatus('lowStock')} />}
      {status.nearExpiry && (
        <ExpiryBadge expiryDate={sellableBatches[0]?.batch.expiryDate ?? null} />
      )}
      {status.expired && <Badge tone="danger" label={t('expiredStock')} />}
    </>
  );
}
