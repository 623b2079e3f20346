import { useTranslation } from '~/shared/i18n';
import type { SyncState } from '~/shared/storage';
import { Badge } from '~/shared/ui';

import { billMessages } from '../../locales';

const APPEARANCES = {
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  synced: { tone: 'secondary', icon: 'cloud-done-outline' },
} as const;

export function BillSyncBadge({ syncState }: { syncState: SyncState }) {
  const t = useTranslation(billMessages);
  return <Badge label={t(syncState)} {...APPEARANCES[syncState]} />;
}
