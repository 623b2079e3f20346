import type { AgeBand } from '~/entity/report';
import type { Tone } from '~/shared/ui';

export const BAND_TONES: Record<AgeBand, Tone> = {
  upTo30: 'primary',
  upTo90: 'info',
  upTo180: 'warning',
  over180: 'danger',
};
