import { createTextParser } from './parsing';
import { PROMPT_PARSERS } from './promptInput';
import { RESULT_PARSERS } from './resultInput';
import { SETUP_PARSERS } from './setupInput';

const PARSERS = { ...SETUP_PARSERS, ...RESULT_PARSERS, ...PROMPT_PARSERS };

describe('text fields', () => {
  test.each([
    ['food', 80],
    ['applianceLabel', 60],
    ['sourceNote', 200],
    ['amount', 60],
    ['midpointNote', 120],
    ['notes', 2000],
    ['nextAdjustment', 500],
    ['title', 60],
    ['hint', 200],
  ])('%s holds %d characters at most', (name, maxLength) => {
    expect(PARSERS[name]('a'.repeat(maxLength)).isValid).toBe(true);
    expect(PARSERS[name]('a'.repeat(maxLength + 1)).message).toBe(
      `Shorten this to ${maxLength} characters or fewer.`,
    );
  });

  test('only the food and the prompt title are required', () => {
    const names = ['applianceLabel', 'sourceNote', 'amount', 'midpointNote'];

    expect(PARSERS.food('  ').message).toBe('Enter the food.');
    expect(PARSERS.title('  ').message).toBe('Enter a title.');
    for (const name of [...names, 'notes', 'nextAdjustment', 'hint']) {
      expect(PARSERS[name]('  ').value).toEqual({ [name]: '' });
    }
  });

  test.each([`"Joe's"`, '100%', '<b>', '🍗', 'فلافل', 'two\nlines'])(
    '%j is kept as typed and trimmed',
    text => {
      expect(createTextParser('notes')(` ${text}\n`).value).toEqual({
        notes: text,
      });
    },
  );

  test('a pasted NUL character is dropped', () => {
    expect(PARSERS.notes('Pale\0 skin').value).toEqual({ notes: 'Pale skin' });
  });

  test('an emoji counts as one character', () => {
    expect(PARSERS.food('🍗'.repeat(80)).isValid).toBe(true);
  });

  test('surrounding spaces do not count toward the limit', () => {
    expect(PARSERS.food(` ${'a'.repeat(80)} `).isValid).toBe(true);
  });
});
