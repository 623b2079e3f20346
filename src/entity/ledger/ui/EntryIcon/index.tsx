import { IconTile, type IconName, type Tone } from '~/shared/ui';

import type { AccountEntry } from '../../model/Account';

const ENTRY_ICONS: Record<AccountEntry['type'], { icon: IconName; tone: Tone }> = {
  opening: { icon: 'book-outline', tone: 'warning' },
  bill: { icon: 'receipt-outline', tone: 'danger' },
  payment: { icon: 'arrow-down', tone: 'primary' },
  salesReturn: { icon: 'return-down-back-outline', tone: 'warning' },
  refund: { icon: 'arrow-up', tone: 'warning' },
  billCancellation: { icon: 'close', tone: 'secondary' },
  paymentVoid: { icon: 'close', tone: 'secondary' },
};

interface EntryIconProps {
  type: AccountEntry['type'];
  isRevoked?: boolean;
}

export function EntryIcon({ type, isRevoked = false }: EntryIconProps) {
  const { icon, tone } = ENTRY_ICONS[type];
  return <IconTile shape="circle" icon={icon} tone={isRevoked ? 'secondary' : tone} />;
}
