import { remove as removeAccents } from 'remove-accents';

const APOSTROPHE_VARIANTS = /[‘’‛ʼʻ`´′]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Trims `text` and removes NUL characters, at which SQLite ends a string. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** The key under which at most one trial is preferred. */
export function getFoodKey(food: string): string {
  return food.trim().normalize('NFC').toLowerCase();
}

/** Folds case, accents, apostrophe style and runs of whitespace. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = sanitizeText(text).toLowerCase();
  // NFD separates the accents of any script. removeAccents covers the Latin
  // letters that have no decomposition, such as ø and ł.
  const unaccented = removeAccents(
    lowerCaseText
      .normalize('NFD')
      .replace(COMBINING_ACCENTS, '')
      .normalize('NFC'),
  );
  // Upper-casing also folds ß to SS and the Greek final sigma to Σ.
  return unaccented
    .toUpperCase()
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).split(' ').filter(Boolean);
}

/** Counts the code points of the stored text, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(sanitizeText(text)).length;
}
