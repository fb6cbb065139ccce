import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { useTrialListStore } from '../../stores/trialListStore';
import {
  selectRadios,
  fillInputs,
  getRadio,
  pressButtons,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const RESET_INPUT = 'Type RESET to confirm';

async function resetAllData() {
  await pressButtons('Reset all data', 'Continue');
  await fillInputs({ [RESET_INPUT]: 'RESET' });
  await pressButtons('Reset');
}

function failSettingsWrites() {
  app.settingsStore.write.mockImplementation(() => {
    throw new Error('Settings store unavailable');
  });
}

beforeEach(async () => {
  await app.addDraft();
  await app.prompts.updatePrompt('frz-01', { title: 'Curly fries', hint: '' });
  await app.launch();
});

test('the default unit applies to a new trial after a relaunch', async () => {
  await pressButtons('Settings');
  await selectRadios('Default unit °F');

  await app.relaunch();
  await pressButtons('New trial');

  expect(getRadio('Unit °F')).toBeChecked();
});

test('a failed write of the default unit shows a message and keeps the unit', async () => {
  await pressButtons('Settings');
  failSettingsWrites();

  await selectRadios('Default unit °F');

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(getRadio('Default unit °C')).toBeChecked();
});

test('"Restore all prompts" restores them after a confirmation', async () => {
  await pressButtons('Settings', 'Restore all prompts');
  expect(await app.prompts.listPrompts()).toContainEqual(
    expect.objectContaining({ isEdited: true }),
  );

  await pressButtons('Restore');

  expect(screen.getByText('No prompts edited')).toBeOnTheScreen();
});

test('About has the disclaimer, the privacy text and the version', async () => {
  await pressButtons('Settings');

  expect(
    screen.getByText('Personal notes, not safety advice'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/No network, no account and no analytics.*new phone/),
  ).toBeOnTheScreen();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

describe('reset', () => {
  test.each([
    ['', false],
    ['RES', false],
    [' reset ', true],
  ])('with "%s" typed, enabled is %s', async (text, isEnabled) => {
    await pressButtons('Settings', 'Reset all data', 'Continue');

    await fillInputs({ [RESET_INPUT]: text });

    expect(
      screen.getByRole('button', { name: 'Reset', disabled: !isEnabled }),
    ).toBeOnTheScreen();
  });

  test('starts at the first step after it was canceled', async () => {
    await pressButtons('Settings', 'Reset all data', 'Continue', 'Cancel');

    await pressButtons('Reset all data');

    expect(queryHeading('Reset all data?')).toBeOnTheScreen();
  });

  test('clears the default unit', async () => {
    await pressButtons('Settings');
    await selectRadios('Default unit °F');

    await resetAllData();
    await pressButtons('Custom trial');

    expect(getRadio('Unit °C')).toBeChecked();
  });

  test('clears the search and the filter', async () => {
    await selectRadios('Preferred');
    await fillInputs({ 'Search food or appliance': 'okra' });
    await pressButtons('Settings');

    await resetAllData();

    expect(useTrialListStore.getState()).toEqual(
      useTrialListStore.getInitialState(),
    );
  });

  test('shows a failed write inside the dialog and deletes nothing', async () => {
    await pressButtons('Settings');
    app.failures.write = true;

    await resetAllData();

    expect(
      screen.getByRole('alert', { name: /nothing was changed/ }),
    ).toBeOnTheScreen();
    expect(await app.listTrials()).toHaveLength(1);
  });

  test('says so when only the default unit could not be reset', async () => {
    await pressButtons('Settings');
    failSettingsWrites();

    await resetAllData();

    expect(
      screen.getByText(/default unit couldn’t be reset/),
    ).toBeOnTheScreen();
    expect(queryHeading('No trials yet')).toBeOnTheScreen();
  });
});
