import path from 'node:path';

import type { Config } from 'tailwindcss';

import { LIGHT_COLORS } from './src/constants/colors';

const colors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

export default {
  content: ['src/**/*.tsx', 'src/**/*.ts', 'dev/services/**/*.tsx'].map((glob) => path.join(__dirname, glob)),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { card: '18px' } },
  },
} satisfies Config;
