import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillInputs,
  listCardFoods,
  pressButtons,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

describe('the picker', () => {
  test('lists the parent, then the same food, then the rest', async () => {
    const parentId = await app.addDraft({ temperatureValue: 210 });
    await app.addClone(parentId, { temperatureValue: 190 });
    await app.addDraft({ food: 'wings' });
    await app.addDraft({ food: 'Tofu' });
    await app.launch();

    await pressButtons(/^Wings, 190/, 'Compare with…');

    expect(listCardFoods()).toEqual(['Wings', 'wings', 'Tofu']);
  });

  test('is searchable', async () => {
    for (const food of ['Wings', 'Tofu', 'Salmon']) {
      await app.addDraft({ food });
    }
    await app.launch();
    await pressButtons(/^Wings/, 'Compare with…');

    await fillInputs({ 'Search food or appliance': 'tofu' });

    expect(listCardFoods()).toEqual(['Tofu']);
  });

  test('offers Clone when there is no other trial', async () => {
    await app.addDraft();
    await app.launch();
    await pressButtons(/^Wings/, 'Compare with…');
    expect(queryHeading('No other trial yet')).toBeOnTheScreen();

    await pressButtons('Clone');

    expect(queryHeading('Next trial')).toBeOnTheScreen();
  });
});

describe('a comparison opened from the newer trial', () => {
  function listRowLabels() {
    return screen
      .getAllByRole('listitem')
      .map(row => row.props['aria-label'].split(':')[0]);
  }

  beforeEach(async () => {
    await app.addCompleted({ temperatureValue: 200 });
    await app.addDraft({ temperatureValue: 400, temperatureUnit: 'F' });
    await app.launch();
    await pressButtons(/^Wings, 400/, 'Compare with…', /^Wings, 200/);
  });

  test('puts the older trial in column A', () => {
    expect(
      screen.getByLabelText('Temp: A 200 °C, B 400 °F, differs by +4.4 °C'),
    ).toBeOnTheScreen();
  });

  test('has a row for each of the 11 setup fields and 3 scores', () => {
    expect(listRowLabels()).toHaveLength(14);
  });

  test('shows a dash for the score of a draft', () => {
    expect(screen.getByLabelText(/^Browning:/)).toHaveTextContent('Browning4—');
  });

  test('marks a differing row with a heavier font as well as color', () => {
    expect(screen.getByText('400 °F')).toHaveStyle({
      fontFamily: 'PlusJakartaSans-SemiBold',
    });
    expect(screen.getAllByText('12:00')[0]).toHaveStyle({
      fontFamily: 'PlusJakartaSans-Regular',
    });
  });

  test('Swap exchanges the columns and the unit of the difference', async () => {
    await pressButtons('Swap');

    expect(
      screen.getByLabelText('Temp: A 400 °F, B 200 °C, differs by −8 °F'),
    ).toBeOnTheScreen();
  });

  test('"Only differences" hides the equal rows', () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Only differences' }));

    expect(listRowLabels()).toEqual([
      'Temp',
      'Browning',
      'Crispness',
      'Center texture',
    ]);
  });

  test('shows an edit made from a column header', async () => {
    await pressButtons(/^Trial A/, 'Edit');
    await fillInputs({ Minutes: '10' });

    await pressButtons('Save', 'Back');

    expect(screen.getByText('+2:00')).toBeOnTheScreen();
  });

  test('returns to the list when one of its trials is deleted', async () => {
    await pressButtons(/^Trial A/, 'Delete', 'Delete trial');

    expect(screen.getByText('Trial no longer exists')).toBeOnTheScreen();
    expect(queryHeading('Trials')).toBeOnTheScreen();
  });
});
