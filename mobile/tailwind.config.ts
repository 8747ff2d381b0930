import path from 'node:path';

import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { COLORS, type Colors } from './constants/theme';

function buildCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]));
}

export default {
  content: ['app', 'components', 'constants'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [nativewindPreset],
  theme: {
    colors: Object.fromEntries(Object.keys(COLORS.light).map((token) => [token, `var(--color-${token})`])),
    fontSize: {
      display: ['32px', { lineHeight: '38px', letterSpacing: '-0.6px' }],
      title: ['26px', { lineHeight: '31px', letterSpacing: '-0.5px' }],
      heading: ['20px', { lineHeight: '25px', letterSpacing: '-0.3px' }],
      label: ['16px', '21px'],
      body: ['15px', '22px'],
      secondary: ['14px', '19px'],
      caption: ['12px', '16px'],
      tab: ['11px', '16px'],
    },
    extend: {
      borderRadius: {
        badge: '8px',
        field: '12px',
        button: '14px',
        group: '16px',
        card: '20px',
        sheet: '26px',
        'tab-bar': '28px',
      },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': buildCssVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildCssVariables(COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
