import { THEME_COLORS } from '../core';

const MINIMUM_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['foreground', 'secondary', 'primary', 'danger', 'warning', 'info'] as const;

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => [[text, 'background'] as const, [text, 'surface'] as const]),
  ['on-primary', 'primary'],
  ['primary', 'primary-container'],
  ['danger', 'danger-container'],
  ['warning', 'warning-container'],
  ['info', 'info-container'],
  ['on-summary-secondary', 'summary'],
] as const;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(['light', 'dark'] as const)('%s colours', (scheme) => {
  it.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const luminances = [text, background].map((name) =>
      computeLuminance(THEME_COLORS[scheme][name])
    );
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });
});
