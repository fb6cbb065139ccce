import { palettes } from './colors';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surface-muted', 'primary-muted'].flatMap(
    background => [
      ['foreground', background],
      ['foreground-muted', background],
      ['primary', background],
    ],
  ),
  ['danger', 'background'],
  ['danger', 'surface'],
  ['danger', 'danger-muted'],
  ['success', 'success-muted'],
  ['warning', 'warning-muted'],
  ['on-primary', 'primary'],
  ['background', 'danger'],
  ['background', 'foreground'],
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))(
  'the %s palette',
  (_scheme, palette) => {
    test.each(TEXT_PAIRS)(
      '%s on %s has a contrast of at least 4.5',
      (text, background) => {
        const luminances = [text, background].map(
          token => getLuminance(palette[token]) + 0.05,
        );

        expect(
          Math.max(...luminances) / Math.min(...luminances),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
