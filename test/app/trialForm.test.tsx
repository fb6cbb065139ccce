import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  selectRadios,
  fillInputs,
  fillRequiredFields,
  getButton,
  getInput,
  getRadio,
  listCardFoods,
  pressButtons,
  queryButton,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

async function openNewTrialForm() {
  await app.launch();
  await pressButtons(
    queryButton('Custom trial') ? 'Custom trial' : 'New trial',
  );
}

async function saveAndReadTrial() {
  await pressButtons('Save as draft');
  return (await app.listTrials())[0];
}

describe('a new trial', () => {
  test('starts at °C, no preheat, no midpoint action and nothing chosen', async () => {
    await openNewTrialForm();

    expect(getRadio('Unit °C')).toBeChecked();
    expect(getRadio('Preheat No')).toBeChecked();
    expect(getButton('Midpoint action, None')).toBeOnTheScreen();
    expect(getButton('Starting state, Choose')).toBeOnTheScreen();
    expect(getButton('Basket load, Choose')).toBeOnTheScreen();
  });

  test('has no number in any placeholder', async () => {
    await openNewTrialForm();
    await selectRadios('Preheat Yes');

    expect(getInput('Midpoint note').props.placeholder).toMatch(/timing/i);
    expect(screen.queryAllByPlaceholderText(/\d/)).toEqual([]);
  });

  test('stores every field', async () => {
    await openNewTrialForm();
    await selectRadios('Unit °F', 'Preheat Yes');
    await fillInputs({
      Food: ' Wings ',
      Appliance: 'Basket',
      'Source note': 'Dry rub',
      Temperature: '382,5',
      Minutes: '22',
      Seconds: '30',
      Amount: '500 g',
      'Preheat minutes': '3',
      'Midpoint note': 'Twice',
    });
    await pressButtons(/^Starting state/, 'Done', /^Basket load/, 'Done');

    expect(await saveAndReadTrial()).toMatchObject({
      food: 'Wings',
      applianceLabel: 'Basket',
      sourceNote: 'Dry rub',
      temperatureValue: 382.5,
      temperatureUnit: 'F',
      durationSec: 1350,
      amount: '500 g',
      startingState: 'frozen',
      preheat: true,
      preheatMin: 3,
      basketLoad: 'single_layer',
      midpointAction: 'none',
      midpointNote: 'Twice',
      status: 'draft',
    });
  });

  test('shows unchosen pickers as "Other / not noted" after saving', async () => {
    await openNewTrialForm();
    await fillRequiredFields();

    await pressButtons('Save as draft');

    expect(screen.getAllByText('Other / not noted')).toHaveLength(2);
  });

  test('drops the preheat minutes when preheat is set back to No', async () => {
    await openNewTrialForm();
    await selectRadios('Preheat Yes');
    await fillRequiredFields({ 'Preheat minutes': '99' });
    await selectRadios('Preheat No');

    expect(await saveAndReadTrial()).toMatchObject({
      preheat: false,
      preheatMin: null,
    });
  });

  test('shows markup, emoji and right-to-left text as typed', async () => {
    const food = `<b>"Joe's" 100% 🍗 فلافل`;
    await openNewTrialForm();
    await fillRequiredFields({ Food: food });

    await pressButtons('Save as draft');

    expect(queryHeading(food)).toBeOnTheScreen();
  });

  test('is not returned to by Back from Detail', async () => {
    await openNewTrialForm();
    await fillRequiredFields();

    await pressButtons('Save as draft', 'Back');

    expect(listCardFoods()).toEqual(['Wings']);
  });
});

describe('validation', () => {
  test('shows a message under each invalid field', async () => {
    await openNewTrialForm();

    await pressButtons('Save as draft');

    expect(
      screen.getByRole('alert', { name: 'Enter the food.' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('alert', { name: 'Enter a temperature.' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('alert', { name: /^Enter minutes/ }),
    ).toBeOnTheScreen();
  });

  test('announces the messages to screen readers', async () => {
    await openNewTrialForm();
    await fillRequiredFields({ Food: '   ' });

    await pressButtons('Save as draft');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter the food.',
    );
  });

  test('the unit toggle keeps the typed number', async () => {
    await openNewTrialForm();
    await fillInputs({ Temperature: '200' });

    await selectRadios('Unit °F');

    expect(getInput('Temperature')).toHaveDisplayValue('200');
  });

  test('switching to the suggested unit clears the range message', async () => {
    await openNewTrialForm();
    await fillRequiredFields({ Temperature: '400' });
    await pressButtons('Save as draft');
    expect(
      screen.getByText('Enter 50 to 300 °C. Did you mean °F?'),
    ).toBeOnTheScreen();

    await selectRadios('Unit °F');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('text over the limit is kept, counted and blocks saving', async () => {
    const food = 'x'.repeat(81);
    await openNewTrialForm();
    await fillRequiredFields({ Food: food });

    expect(await saveAndReadTrial()).toBeUndefined();
    expect(screen.getByText('81 of 80')).toBeOnTheScreen();
    expect(getInput('Food')).toHaveDisplayValue(food);
  });
});

describe('name suggestions', () => {
  test('narrow to the typed text', async () => {
    await app.addDraft({ food: 'Wings' });
    await app.addDraft({ food: 'Tofu' });
    await openNewTrialForm();

    await fillInputs({ Food: 'win' });

    expect(getButton('Use Wings')).toBeOnTheScreen();
    expect(queryButton('Use Tofu')).toBeNull();
  });

  test('fill only their own field', async () => {
    await app.addDraft({ food: 'Wings', applianceLabel: 'Basket' });
    await openNewTrialForm();

    await pressButtons('Use Basket');

    expect(getInput('Appliance')).toHaveDisplayValue('Basket');
    expect(getInput('Food')).toHaveDisplayValue('');
    expect(getInput('Temperature')).toHaveDisplayValue('');
  });
});

describe('editing', () => {
  test('keeps the unit of the trial, not the default unit', async () => {
    await app.addDraft({ temperatureValue: 400, temperatureUnit: 'F' });
    await app.launch();

    await pressButtons(/^Wings/, 'Edit');

    expect(getRadio('Unit °F')).toBeChecked();
  });

  test('a completed trial is saved with "Save" and keeps its scores', async () => {
    await app.addCompleted({}, { browning: 2 });
    await app.launch();
    await pressButtons(/^Wings/, 'Edit');
    await fillInputs({ Temperature: '190' });

    await pressButtons('Save');

    expect(screen.getByText('190 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Browning 2 of 5')).toBeOnTheScreen();
  });

  test('updates the card in the list without moving it', async () => {
    await app.addDraft({ food: 'Wings' });
    await app.addDraft({ food: 'Tofu' });
    await app.launch();
    await pressButtons(/^Wings/, 'Edit');
    await fillInputs({ Food: 'Hot wings' });

    await pressButtons('Save as draft', 'Back');

    expect(listCardFoods()).toEqual(['Tofu', 'Hot wings']);
  });
});
