import { describe, expect, it } from 'vitest';

import { COLORS, type ColorToken } from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONE_NAMES = ['primary', 'success', 'danger', 'warning', 'info', 'agent'] as const;
const SURFACES = ['background', 'card', 'nested'] as const;

const TEXT_ON_SURFACE_PAIRS: (readonly [ColorToken, ColorToken])[] = [
  ...SURFACES.flatMap((surface) =>
    (['foreground', 'muted', ...TONE_NAMES] as const).map((text) => [text, surface] as const),
  ),
  ...TONE_NAMES.map((tone) => [tone, `${tone}-tint`] as const),
  ['muted', 'control'],
  ['muted', 'primary-tint'],
  ['on-fill', 'primary-fill'],
  ['on-fill', 'success-fill'],
  ['on-fill', 'danger-fill'],
  ['on-tab-bar', 'tab-bar'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLORS))('the %s theme', (_themeName, colors) => {
  it.each(TEXT_ON_SURFACE_PAIRS)('has a contrast of 4.5:1 for %s on %s', (text, surface) => {
    const luminances = [text, surface].map((token) => getLuminance(colors[token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
