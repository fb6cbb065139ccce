import { screen } from '@testing-library/react-native';
import {
  fillInputs,
  getButton,
  getInput,
  listCardFoods,
  pressButtons,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

beforeEach(async () => {
  await app.launch();
  await pressButtons('Prompts');
});

describe('starting from a prompt', () => {
  test('puts the hint in the source note, directly under the food', async () => {
    await pressButtons('Frozen fries');

    expect(screen.getAllByPlaceholderText(/./).slice(0, 2)).toEqual([
      getInput('Food'),
      getInput('Source note'),
    ]);
    expect(getInput('Source note')).toHaveDisplayValue(
      'Brand, cut and bag directions',
    );
  });

  test('chooses no starting state, even for a frozen food', async () => {
    await pressButtons('Frozen fries');

    expect(getButton('Starting state, Choose')).toBeOnTheScreen();
  });

  test('stores the ID of the prompt', async () => {
    await pressButtons('Frozen fries');
    await fillInputs({ Temperature: '200', Minutes: '12' });

    await pressButtons('Save as draft');

    expect(await app.listTrials()).toMatchObject([{ promptId: 'frz-01' }]);
  });

  test('leads back to the list after saving', async () => {
    await pressButtons('Frozen fries');
    await fillInputs({ Temperature: '200', Minutes: '12' });

    await pressButtons('Save as draft', 'Back');

    expect(listCardFoods()).toEqual(['Frozen fries']);
  });
});

describe('the editor', () => {
  beforeEach(() => pressButtons('Edit Wings'));

  test('saves text that the next trial starts from', async () => {
    await fillInputs({ Title: ' Hot wings ', Hint: 'Which sauce' });

    await pressButtons('Save', 'Hot wings, edited');

    expect(getInput('Food')).toHaveDisplayValue('Hot wings');
    expect(getInput('Source note')).toHaveDisplayValue('Which sauce');
  });

  test.each([
    ['Title', ' ', 'Enter a title.'],
    ['Title', 'x'.repeat(61), /60 characters/],
    ['Hint', 'x'.repeat(201), /200 characters/],
  ])('rejects an invalid %s (case %#)', async (label, text, name) => {
    await fillInputs({ [label]: text });

    await pressButtons('Save');

    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  });

  test('keeps the text after a failed write', async () => {
    await fillInputs({ Title: 'Hot wings' });
    app.failures.write = true;

    await pressButtons('Save');

    expect(screen.getByText(/your entry is still here/)).toBeOnTheScreen();
    expect(getInput('Title')).toHaveDisplayValue('Hot wings');
  });
});
