import { PROMPT_CATEGORY_LABELS } from '../../domain/prompt';
import { openTestLog } from '../../test/fixtures/testLog';

const EDITED_TEXT = { title: 'Curly fries', hint: '' };

let prompts;
let defaults;

beforeEach(async () => {
  ({ prompts } = await openTestLog());
  defaults = await prompts.listPrompts();
});

describe('the default prompts', () => {
  test('are 24 titles in five categories', () => {
    const titlesByCategory = {
      'Frozen favorites': [
        'Frozen fries',
        'Tater tots',
        'Chicken nuggets',
        'Mozzarella sticks',
        'Fish sticks',
      ],
      Vegetables: [
        'Brussels sprouts',
        'Broccoli',
        'Potato wedges',
        'Asparagus',
        'Zucchini',
      ],
      Proteins: [
        'Wings',
        'Chicken breast',
        'Salmon',
        'Bacon',
        'Pork chops',
        'Tofu',
      ],
      Reheating: [
        'Leftover pizza',
        'Leftover fried chicken',
        'Leftover fries',
        'Leftover spring rolls',
      ],
      Baking: ['Biscuits', 'Muffins', 'Cookies', 'Small cake'],
    };

    expect(
      defaults.map(({ category, title }) => [
        PROMPT_CATEGORY_LABELS[category],
        title,
      ]),
    ).toEqual(
      Object.entries(titlesByCategory).flatMap(([label, titles]) =>
        titles.map(title => [label, title]),
      ),
    );
  });

  test('have hints without a number, time, temperature or doneness claim', () => {
    for (const { hint } of defaults) {
      expect(hint).not.toBe('');
      expect(hint).not.toMatch(
        /\d|°|degree|minute|second|hour|done|safe|until/i,
      );
    }
  });

  test('are not marked as edited', () => {
    expect(defaults.filter(prompt => prompt.isEdited)).toEqual([]);
  });
});

describe('updatePrompt', () => {
  test('overrides one prompt and keeps its default', async () => {
    await prompts.updatePrompt(defaults[0].id, EDITED_TEXT);

    expect(await prompts.listPrompts()).toEqual([
      { ...defaults[0], ...EDITED_TEXT, isEdited: true },
      ...defaults.slice(1),
    ]);
  });

  test('marks a prompt as edited when only its hint differs', async () => {
    await prompts.updatePrompt(defaults[0].id, { ...defaults[0], hint: 'Cut' });

    expect((await prompts.listPrompts())[0].isEdited).toBe(true);
  });

  test('clears isEdited for text equal to the default', async () => {
    await prompts.updatePrompt(defaults[0].id, EDITED_TEXT);

    await prompts.updatePrompt(defaults[0].id, defaults[0]);

    expect(await prompts.listPrompts()).toEqual(defaults);
  });
});

describe('with two edited prompts', () => {
  beforeEach(async () => {
    await prompts.updatePrompt(defaults[0].id, EDITED_TEXT);
    await prompts.updatePrompt(defaults[1].id, EDITED_TEXT);
  });

  test('restorePrompt restores one', async () => {
    await prompts.restorePrompt(defaults[0].id);

    const [first, second] = await prompts.listPrompts();
    expect(first).toEqual(defaults[0]);
    expect(second).toMatchObject(EDITED_TEXT);
  });

  test('restoreAllPrompts restores both', async () => {
    await prompts.restoreAllPrompts();

    expect(await prompts.listPrompts()).toEqual(defaults);
  });
});
