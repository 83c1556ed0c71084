import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { COLORS, type Colors } from './src/theme/colors';

const colorNames = Object.keys(COLORS.light);

function toCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

/** Sizes are in rem, so that a browser's text size setting applies as a phone's does. */
function defineFontSize(sizePx: number, lineHeightPx: number): [string, string] {
  return [`${sizePx / 16}rem`, `${lineHeightPx / 16}rem`];
}

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 11, 13, 16];

export default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.tsx'] },
  // Primitives build these class names from their `color` prop.
  safelist: colorNames.flatMap((name) => [`text-${name}`, `bg-${name}`]),
  theme: {
    colors: {
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
      // Tailwind's base styles colour a browser's empty inputs with gray.400.
      gray: { 400: 'var(--grey)' },
    },
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    },
    borderRadius: {
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    // Android cannot select a weight within a family that is loaded at run time.
    fontWeight: {},
    fontFamily: {
      regular: 'Inter-Regular',
      medium: 'Inter-Medium',
      semibold: 'Inter-SemiBold',
      bold: 'Inter-Bold',
    },
    fontSize: {
      34: defineFontSize(34, 40),
      28: defineFontSize(28, 34),
      22: defineFontSize(22, 28),
      20: defineFontSize(20, 25),
      17: defineFontSize(17, 22),
      16: defineFontSize(16, 22),
      14: defineFontSize(14, 20),
      12: defineFontSize(12, 16),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(COLORS.dark) },
      }),
    ),
  ],
} satisfies Config;
