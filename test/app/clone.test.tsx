import { screen } from '@testing-library/react-native';
import {
  selectRadios,
  fillInputs,
  listCardFoods,
  pressButtons,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const ADJUSTMENT = 'A little cooler';

describe('the form of a new clone', () => {
  beforeEach(async () => {
    await app.addCompleted({}, { nextAdjustment: ADJUSTMENT });
    await app.launch();
    await pressButtons(/^Wings/, 'Clone');
  });

  test('opens after the draft has been written', async () => {
    expect(await app.listTrials()).toHaveLength(2);
  });

  test('saves to the Detail of the new draft', async () => {
    await fillInputs({ Temperature: '190' });

    await pressButtons('Save as draft');

    expect(screen.getByText('190 °C')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /^From Wings/ })).toBeOnTheScreen();
  });

  test('leads back to the list after saving', async () => {
    await pressButtons('Save as draft', 'Back');

    expect(listCardFoods()).toEqual(['Wings', 'Wings']);
  });

  test('lists the changes as they are typed', async () => {
    await fillInputs({ Temperature: '190', Minutes: '14' });

    expect(screen.getByText('2 changes')).toBeOnTheScreen();
    expect(screen.getByText('Temp 200→190 °C')).toBeOnTheScreen();
    expect(screen.getByText('Duration 12:00→14:00')).toBeOnTheScreen();
  });

  test.each(['190', ''])(
    'shows the earlier temperature when the field holds "%s"',
    async text => {
      await fillInputs({ Temperature: text });

      expect(screen.getByText('was 200 °C')).toBeOnTheScreen();
    },
  );

  test('shows the earlier temperature when only the unit differs', async () => {
    await selectRadios('Unit °F');

    expect(screen.getByText('was 200 °C')).toBeOnTheScreen();
  });

  test('shows no earlier value for the same number typed differently', async () => {
    await fillInputs({ Temperature: '200,0' });

    expect(screen.queryByText(/^was /)).toBeNull();
  });

  test('leaves no copy on "Delete draft"', async () => {
    await pressButtons('Back', 'Delete draft');

    expect(screen.getByText('No clones yet')).toBeOnTheScreen();
    expect(await app.listTrials()).toHaveLength(1);
  });

  test('leaves the copy on "Keep draft"', async () => {
    await pressButtons('Back', 'Keep draft');

    expect(screen.getByText('1 clone')).toBeOnTheScreen();
  });
});

describe('the adjustment banner', () => {
  let parentId;

  beforeEach(async () => {
    parentId = await app.addCompleted({}, { nextAdjustment: ADJUSTMENT });
  });

  async function openEditForm() {
    await app.launch();
    await pressButtons(/^Wings, 190/, 'Edit');
  }

  test('returns when the draft is edited later', async () => {
    await app.addClone(parentId, { temperatureValue: 190 });

    await openEditForm();

    expect(screen.getByText(ADJUSTMENT)).toBeOnTheScreen();
  });

  test('is absent once the original parent is deleted', async () => {
    const middleId = await app.addClone(parentId);
    await app.addClone(middleId, { temperatureValue: 190 });
    await app.trials.deleteTrial(middleId);

    await openEditForm();

    expect(screen.queryByText(ADJUSTMENT)).toBeNull();
  });
});
