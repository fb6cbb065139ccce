/** PostScript names, which equal the file names in assets/fonts. */
export const fontFamilies = {
  serif: 'Fraunces-Bold',
  sans: 'PlusJakartaSans-Regular',
  'sans-semibold': 'PlusJakartaSans-SemiBold',
  'sans-bold': 'PlusJakartaSans-Bold',
};

export interface TextMetrics {
  fontSize: number;
  /** Omitted for inputs: iOS misaligns single-line text that has one. */
  lineHeight?: number;
  /**
   * Caps the system text size multiplier. Large styles grow less than body
   * text, as they do in both platforms' own type ramps.
   */
  maxScale: number;
}

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, maxScale: 1.4 },
  metric: { fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  subheading: { fontSize: 17, lineHeight: 22, maxScale: 1.5 },
  button: { fontSize: 16, lineHeight: 22, maxScale: 1.75 },
  body: { fontSize: 15, lineHeight: 21, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  small: { fontSize: 12, lineHeight: 16, maxScale: 2 },
  input: { fontSize: 15, maxScale: 2 },
  numeric: { fontSize: 22, maxScale: 1.5 },
} satisfies Record<string, TextMetrics>;

export type TextSize = keyof typeof typeScale;
