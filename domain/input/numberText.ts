/** The code point of zero in each script that phone keyboards offer. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic
  0x06f0, // Persian and Urdu
  0x07c0, // N'Ko
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x1090, // Shan
  0x17e0, // Khmer
  0x1810, // Mongolian
  0x1c50, // Ol Chiki
  0xabf0, // Meetei Mayek
  0xff10, // Full-width
];
const DECIMAL_SEPARATORS = /[,٫،．，。]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Trims `text` and converts its digits and decimal separators to ASCII. */
export function normalizeNumberText(text: string): string {
  return Array.from(text, convertToAsciiDigit)
    .join('')
    .replace(DIRECTION_MARKS, '')
    .replace(DECIMAL_SEPARATORS, '.')
    .trim();
}

/** Returns null for blank text and NaN for anything but digits. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeNumberText(text);
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
