import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { palettes, type Palette } from './theme/colors';
import { fontFamilies, typeScale, type TextMetrics } from './theme/typography';

function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--color-${token}`, hex]),
  );
}

const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [token, `var(--color-${token})`]),
);

function createFontSize(metrics: TextMetrics): string | [string, string] {
  const size = `${metrics.fontSize}px`;
  return metrics.lineHeight ? [size, `${metrics.lineHeight}px`] : size;
}

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, metrics]) => [
    name,
    createFontSize(metrics),
  ]),
);

export default {
  content: [
    './App.tsx',
    './{components,navigation,screens}/**/*.{ts,tsx}',
    '!./**/*.test.tsx',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize,
    extend: {
      fontFamily: fontFamilies,
      borderRadius: { input: '14px', card: '20px', dialog: '28px' },

      letterSpacing: { overline: '0.6px' },
      minWidth: { 'score-label': '62px' },
      minHeight: { button: '52px' },
      maxWidth: { content: '640px', dialog: '400px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(palettes.dark),
        },
      }),
    ),
  ],
} satisfies Config;
