import { useTranslation } from '~/shared/i18n';
import { Badge, type Tone } from '~/shared/ui';

import { billMessages } from '../../locales';
import type { BillStatus } from '../../model/billStatus';

const TONES: Record<BillStatus, Tone> = {
  paid: 'primary',
  partial: 'warning',
  unpaid: 'danger',
  cancelled: 'secondary',
};

export function BillStatusBadge({ status }: { status: BillStatus }) {
  const t = useTranslation(billMessages);
  const icon = status === 'cancelled' ? 'close-circle-outline' : undefined;
  return <Badge label={t(status)} tone={TONES[status]} icon={icon} />;
}
