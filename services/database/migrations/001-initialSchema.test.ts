import { LIMITS } from '../../../domain/limits';
import { openTestLog } from '../../../test/fixtures/testLog';
import { updateTrialRow } from '../trialRows';

const { temperature, durationSec, preheatMin, textLength } = LIMITS;
const { title, hint, ...trialTextLengths } = textLength;

let log;
let trialId;

beforeEach(async () => {
  log = await openTestLog();
  trialId = await log.createCompleted({ preheat: true });
});

function updateTrial(columns) {
  return updateTrialRow(log.execute, trialId, columns);
}

describe('the schema has the same limits as the forms', () => {
  test.each(Object.entries(trialTextLengths))(
    '%s holds %d characters',
    async (column, maxLength) => {
      await updateTrial({ [column]: '🍗'.repeat(maxLength) });

      await expect(
        updateTrial({ [column]: 'a'.repeat(maxLength + 1) }),
      ).rejects.toThrow('CHECK');
    },
  );

  test.each([
    ['temperatureValue', temperature.C, { temperatureUnit: 'C' }],
    ['temperatureValue', temperature.F, { temperatureUnit: 'F' }],
    ['durationSec', durationSec, {}],
    ['preheatMin', preheatMin, {}],
    ['browning', { min: 1, max: 5 }, {}],
    ['crispness', { min: 1, max: 5 }, {}],
    ['centerTexture', { min: 1, max: 5 }, {}],
  ])('%s is within %j', async (column, { min, max }, otherColumns) => {
    const setValue = value => updateTrial({ ...otherColumns, [column]: value });

    await setValue(min);
    await setValue(max);

    await expect(setValue(min - 1)).rejects.toThrow('CHECK');
    await expect(setValue(max + 1)).rejects.toThrow('CHECK');
  });

  test('a prompt needs a title and holds limited text', async () => {
    const setLengths = (titleLength, hintLength) =>
      log.prompts.updatePrompt('frz-01', {
        title: 'a'.repeat(titleLength),
        hint: 'a'.repeat(hintLength),
      });

    await setLengths(title, hint);

    await expect(setLengths(0, 0)).rejects.toThrow('CHECK');
    await expect(setLengths(title + 1, 0)).rejects.toThrow('CHECK');
    await expect(setLengths(1, hint + 1)).rejects.toThrow('CHECK');
  });
});

test.each([
  [{ food: '' }, 'CHECK'],
  [{ temperatureUnit: 'K' }, 'temperatureInRange'],
  [{ durationSec: 90.5 }, 'cannot store REAL'],
  [{ startingState: 'warm' }, 'CHECK'],
  [{ basketLoad: 'empty' }, 'CHECK'],
  [{ midpointAction: 'stir' }, 'CHECK'],
  [{ preheat: 0, preheatMin: 3 }, 'preheatMinRequiresPreheat'],
  [{ crispness: null }, 'resultMatchesStatus'],
  [{ completedAt: null }, 'resultMatchesStatus'],
  [{ status: 'draft' }, 'resultMatchesStatus'],
  [{ status: 'archived' }, 'resultMatchesStatus'],
  [{ parentTrialId: 'unknown' }, 'FOREIGN KEY'],
  [{ rootTrialId: 'unknown' }, 'FOREIGN KEY'],
  [{ promptId: 'unknown' }, 'FOREIGN KEY'],
])('a completed trial cannot have %j', async (columns, message) => {
  await expect(updateTrial(columns)).rejects.toThrow(message);
});

test('a trial cannot be its own parent', async () => {
  await expect(updateTrial({ parentTrialId: trialId })).rejects.toThrow(
    'CHECK',
  );
});

test('a food key cannot have two preferred trials', async () => {
  await log.createPreferred();

  await expect(updateTrial({ isPreferred: 1 })).rejects.toThrow('UNIQUE');
});

test('a result snapshot needs a trial', async () => {
  await expect(
    log.snapshots.saveSnapshot({ form: 'result', trialId: null }, {}),
  ).rejects.toThrow('resultRequiresTrial');
});
