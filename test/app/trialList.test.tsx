import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  changeAppState,
  selectRadios,
  fillInputs,
  fillRequiredFields,
  getButton,
  listCardFoods,
  longPressButton,
  pressButtons,
  queryHeading,
  waitForIdle,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const SEARCH = 'Search food or appliance';

async function launchWithMixedLog() {
  await app.addPreferred({ food: 'Wings', applianceLabel: 'Basket' });
  await app.addCompleted({ food: 'Jalapeño poppers' });
  await app.addDraft({ food: 'Tofu', applianceLabel: 'Basket' });
  await app.launch();
}

describe('cards', () => {
  test('show the setup, the status and the scores', async () => {
    await app.addCompleted(
      { applianceLabel: 'Basket', durationSec: 5400 },
      { browning: 5 },
    );
    await app.launch();

    const card = within(screen.getByTestId('trial-card'));
    for (const text of [
      'Wings',
      /^Basket · Today/,
      '200 °C',
      '1:30:00',
      'Completed',
      '5',
    ]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  test('stop saying "Today" when the app resumes on a later day', async () => {
    await app.addDraft();
    await app.launch();

    jest.setSystemTime(new Date(2027, 0, 11, 8));
    await changeAppState('active');

    expect(screen.queryByText(/Today/)).toBeNull();
  });

  test('are loaded one page at a time', async () => {
    for (let index = 0; index < 30; index++) {
      await app.addDraft();
    }
    await app.launch();
    expect(screen.getByTestId('trial-list').props.data).toHaveLength(20);

    fireEvent(screen.getByTestId('trial-list'), 'endReached');
    await waitForIdle();

    expect(screen.getByTestId('trial-list').props.data).toHaveLength(30);
  });

  test('are counted in the header', async () => {
    await launchWithMixedLog();

    expect(screen.getByText('3 trials · 1 preferred')).toBeOnTheScreen();
  });
});

describe('filters and search', () => {
  test.each([
    ['All', ['Tofu', 'Jalapeño poppers', 'Wings']],
    ['Drafts', ['Tofu']],
    ['Completed', ['Jalapeño poppers', 'Wings']],
    ['Preferred', ['Wings']],
  ])('%s lists its trials, newest first', async (filter, expectedFoods) => {
    await launchWithMixedLog();

    await selectRadios(filter);

    expect(listCardFoods()).toEqual(expectedFoods);
  });

  test('search ignores case and accents', async () => {
    await launchWithMixedLog();

    await fillInputs({ [SEARCH]: 'JALAPENO' });

    expect(listCardFoods()).toEqual(['Jalapeño poppers']);
  });

  test('search combines with the filter', async () => {
    await launchWithMixedLog();

    await fillInputs({ [SEARCH]: 'basket' });
    await selectRadios('Completed');

    expect(listCardFoods()).toEqual(['Wings']);
  });

  test('a search without a match has a way out', async () => {
    await launchWithMixedLog();
    await fillInputs({ [SEARCH]: 'okra' });
    expect(queryHeading('No matches')).toBeOnTheScreen();

    await pressButtons('Show all trials');

    expect(listCardFoods()).toHaveLength(3);
  });

  test.each([
    ['Drafts', 'No drafts', 'addCompleted'],
    ['Completed', 'Nothing completed yet', 'addDraft'],
    ['Preferred', 'No preferred setups yet', 'addDraft'],
  ])(
    'an empty %s filter has its own state and a way out',
    async (filter, title, addTrial) => {
      await app[addTrial]();
      await app.launch();
      await selectRadios(filter);
      expect(queryHeading(title)).toBeOnTheScreen();

      await pressButtons('Show all trials');

      expect(listCardFoods()).toEqual(['Wings']);
    },
  );

  test('a new trial is visible although a filter and a search were active', async () => {
    await launchWithMixedLog();
    await selectRadios('Preferred');
    await fillInputs({ [SEARCH]: 'wings' });
    await pressButtons('New trial');
    await fillRequiredFields({ Food: 'Salmon' });

    await pressButtons('Save as draft', 'Back');

    expect(listCardFoods()[0]).toBe('Salmon');
  });
});

describe('selection', () => {
  beforeEach(launchWithMixedLog);

  test('the first pick is A and the second is B', async () => {
    await longPressButton(/^Wings/);
    await pressButtons(/^Tofu/);

    expect(getButton(/^Picked as A, Wings/)).toBeSelected();
    expect(getButton(/^Picked as B, Tofu/)).toBeSelected();
  });

  test('a third pick replaces B', async () => {
    await longPressButton(/^Wings/);
    await pressButtons(/^Tofu/, /^Jalapeño/);

    expect(listCardFoods()).toEqual(['Tofu', 'Picked as B', 'Picked as A']);
  });

  test('Compare is disabled until two trials are picked', async () => {
    await longPressButton(/^Wings/);

    expect(getButton('Compare')).toBeDisabled();
  });

  test('tapping the picked trial unpicks it instead of picking it twice', async () => {
    await longPressButton(/^Wings/);

    await pressButtons(/^Picked as A/);

    expect(queryHeading('Trials')).toBeOnTheScreen();
  });

  test('a pick survives a search', async () => {
    await longPressButton(/^Wings/);
    await fillInputs({ [SEARCH]: 'tofu' });

    await pressButtons(/^Tofu/, 'Compare');

    expect(screen.getByLabelText(/^Food: A Wings, B Tofu/)).toBeOnTheScreen();
  });

  test('screen readers can pick without a long press', async () => {
    const card = getButton(/^Wings/);
    const [action] = card.props.accessibilityActions;
    expect(action.label).toBe('Pick to compare');

    fireEvent(card, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });

    expect(queryHeading('1 of 2 picked')).toBeOnTheScreen();
  });
});
