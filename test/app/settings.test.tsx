import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { useTrialListStore } from '../../stores/trialListStore';
import {
  choose,
  fill,
  getRadio,
  press,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const RESET_INPUT = 'Type RESET to confirm';

async function resetAllData() {
  await press('Reset all data', 'Continue');
  await fill({ [RESET_INPUT]: 'RESET' });
  await press('Reset');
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
  await press('Settings');
  await choose('Default unit °F');

  await app.relaunch();
  await press('New trial');

  expect(getRadio('Unit °F')).toBeChecked();
});

test('a failed write of the default unit shows a message and keeps the unit', async () => {
  await press('Settings');
  failSettingsWrites();

  await choose('Default unit °F');

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(getRadio('Default unit °C')).toBeChecked();
});

test('"Restore all prompts" restores them after a confirmation', async () => {
  await press('Settings', 'Restore all prompts');
  expect(await app.prompts.listPrompts()).toContainEqual(
    expect.objectContaining({ isEdited: true }),
  );

  await press('Restore');

  expect(screen.getByText('No prompts edited')).toBeOnTheScreen();
});

test('About has the disclaimer, the privacy text and the version', async () => {
  await press('Settings');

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
    await press('Settings', 'Reset all data', 'Continue');

    await fill({ [RESET_INPUT]: text });

    expect(
      screen.getByRole('button', { name: 'Reset', disabled: !isEnabled }),
    ).toBeOnTheScreen();
  });

  test('starts at the first step after it was canceled', async () => {
    await press('Settings', 'Reset all data', 'Continue', 'Cancel');

    await press('Reset all data');

    expect(queryHeading('Reset all data?')).toBeOnTheScreen();
  });

  test('clears the default unit', async () => {
    await press('Settings');
    await choose('Default unit °F');

    await resetAllData();
    await press('Custom trial');

    expect(getRadio('Unit °C')).toBeChecked();
  });

  test('clears the search and the filter', async () => {
    await choose('Preferred');
    await fill({ 'Search food or appliance': 'okra' });
    await press('Settings');

    await resetAllData();

    expect(useTrialListStore.getState()).toEqual(
      useTrialListStore.getInitialState(),
    );
  });

  test('shows a failed write inside the dialog and deletes nothing', async () => {
    await press('Settings');
    app.failures.write = true;

    await resetAllData();

    expect(
      screen.getByRole('alert', { name: /nothing was changed/ }),
    ).toBeOnTheScreen();
    expect(await app.listTrials()).toHaveLength(1);
  });

  test('says so when only the default unit could not be reset', async () => {
    await press('Settings');
    failSettingsWrites();

    await resetAllData();

    expect(
      screen.getByText(/default unit couldn’t be reset/),
    ).toBeOnTheScreen();
    expect(queryHeading('No trials yet')).toBeOnTheScreen();
  });
});
