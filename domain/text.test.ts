import { getFoodKey, normalizeSearchText, splitSearchTerms } from './text';

describe('getFoodKey', () => {
  test.each([
    [' WINGS ', 'wings'],
    ['ÉCLAIR', 'éclair'],
    ['Jalapen\u0303o', 'jalape\u00f1o'],
    ['КОТЛЕТЫ', 'котлеты'],
  ])('maps %j to %j', (food, expected) => {
    expect(getFoodKey(food)).toBe(expected);
  });

  test('keeps foods that differ in an accent apart', () => {
    expect(getFoodKey('Pâté')).not.toBe(getFoodKey('Pate'));
  });
});

describe('normalizeSearchText', () => {
  test.each([
    ['jalapeno', 'Jalapeño'],
    ['jalapeno', 'Jalapen\u0303o'],
    ['Joe’s', "JOE'S"],
    ['smorrebrod', 'Smørrebrød'],
    ['banh mi', 'Bánh  mì'],
    ['klosse', 'Klöße'],
    ['klöße', 'KLÖẞE'],
    ['γυρος', 'ΓΎΡΟΣ'],
    ['icli', 'İçli'],
  ])('folds %j and %j to the same text', (first, second) => {
    expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
  });
});

describe('splitSearchTerms', () => {
  test('splits at whitespace', () => {
    expect(splitSearchTerms(' wings \t ninja')).toEqual(['WINGS', 'NINJA']);
  });

  test('returns no term for blank text', () => {
    expect(splitSearchTerms('  ')).toEqual([]);
  });
});
