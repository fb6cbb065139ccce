import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import * as trialOverviewModule from '../../screens/trialDetail/TrialOverview';
import {
  changeAppState,
  selectRadios,
  fillInputs,
  getButton,
  getRadio,
  listCardFoods,
  pressButtons,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const OPEN_FAILED = 'Couldn’t open your trials';
const READ_FAILED = 'Couldn’t load this';

async function replaceDatabaseFile(bytes?: Uint8Array) {
  app.driver.database = new (await initSqlJs()).Database(bytes);
}

function corruptDatabaseFile() {
  return replaceDatabaseFile(new Uint8Array(4096).fill(7));
}

describe('the splash', () => {
  test('stays while storage is opening', async () => {
    jest.spyOn(app.storage, 'open').mockReturnValue(new Promise(() => {}));

    await app.launch();

    expect(app.splash.hide).not.toHaveBeenCalled();
  });

  test.each([false, true])(
    'hides when failures.open is %s',
    async isFailing => {
      app.failures.open = isFailing;

      await app.launch();

      expect(app.splash.hide).toHaveBeenCalledTimes(1);
    },
  );
});

describe('the storage error screen', () => {
  test('opens the intact log on a successful Retry', async () => {
    await app.addDraft();
    app.failures.open = true;
    await app.launch();
    app.failures.open = false;

    await pressButtons('Retry');

    expect(listCardFoods()).toEqual(['Wings']);
  });

  test('stays after a failed Retry', async () => {
    app.failures.open = true;
    await app.launch();

    await pressButtons('Retry');

    expect(queryHeading(OPEN_FAILED)).toBeOnTheScreen();
  });

  test('covers a failed migration', async () => {
    await replaceDatabaseFile();
    app.failures.write = true;

    await app.launch();

    expect(queryHeading(OPEN_FAILED)).toBeOnTheScreen();
  });

  test('has its own message for a newer schema version', async () => {
    app.driver.database.run('PRAGMA user_version = 99');

    await app.launch();

    expect(queryHeading('Update Crispbook')).toBeOnTheScreen();
  });

  test('deletes nothing before RESET is typed', async () => {
    await app.addDraft();
    app.failures.open = true;
    await app.launch();

    await pressButtons('Reset all data', 'Continue', 'Reset');

    expect(await app.listTrials()).toHaveLength(1);
  });

  test('resets a corrupt file in two steps', async () => {
    await corruptDatabaseFile();
    await app.launch();

    await pressButtons('Reset all data', 'Continue');
    await fillInputs({ 'Type RESET to confirm': 'reset' });
    await pressButtons('Reset');

    expect(queryHeading('No trials yet')).toBeOnTheScreen();
  });
});

describe('the settings store', () => {
  test('mirrors the schema version', async () => {
    await app.launch();

    expect(app.settingsStore.read()).toEqual({
      defaultUnit: 'C',
      schemaVersion: app.schemaVersion,
    });
  });

  test('lets the app open with °C when it fails', async () => {
    app.settingsStore.read.mockImplementation(() => {
      throw new Error('Settings store unavailable');
    });
    await app.launch();

    await pressButtons('Custom trial');

    expect(getRadio('Unit °C')).toBeChecked();
  });
});

describe('a failed read', () => {
  beforeEach(() => app.addDraft());

  test('of the list shows Retry instead of the empty state', async () => {
    app.failures.read = true;
    await app.launch();
    expect(queryHeading(READ_FAILED)).toBeOnTheScreen();
    app.failures.read = false;

    await pressButtons('Retry');

    expect(listCardFoods()).toEqual(['Wings']);
  });

  test('of a filter shows Retry instead of its empty state', async () => {
    await app.launch();
    app.failures.read = true;

    await selectRadios('Preferred');

    expect(queryHeading(READ_FAILED)).toBeOnTheScreen();
  });

  test('of a trial shows Retry instead of "Trial no longer exists"', async () => {
    await app.launch();
    app.failures.read = true;
    await pressButtons(/^Wings/);
    app.failures.read = false;

    await pressButtons('Retry');

    expect(screen.getByText('Original trial')).toBeOnTheScreen();
  });

  test('of a damaged file still lets the cook reach Reset', async () => {
    app.failures.read = true;
    await app.launch();

    await pressButtons('Settings');

    expect(getButton('Reset all data')).toBeOnTheScreen();
  });
});

test('going to the background runs the deferred compaction', async () => {
  const repositories = await app.storage.open();
  const compactionSpy = jest.spyOn(repositories, 'runDeferredCompaction');
  jest.spyOn(app.storage, 'open').mockResolvedValue(repositories);
  await app.launch();

  await changeAppState('background');

  expect(compactionSpy).toHaveBeenCalledTimes(1);
});

test('a render error shows a recovery screen that leads back to the list', async () => {
  const renderSpy = jest
    .spyOn(trialOverviewModule, 'default')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await app.addDraft();
  await app.launch();
  await pressButtons(/^Wings/);
  renderSpy.mockRestore();
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockClear();
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();

  await pressButtons('Back to trials');

  expect(listCardFoods()).toEqual(['Wings']);
});
