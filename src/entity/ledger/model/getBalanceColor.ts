import type { ColorName } from '~/shared/ui';

export function getBalanceColor(outstandingPaise: number): ColorName {
  if (outstandingPaise === 0) return 'secondary';
  return outstandingPaise > 0 ? 'danger' : 'primary';
}
