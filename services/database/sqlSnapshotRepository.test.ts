import { createBlankSetupInput } from '../../domain/input/setupInput';
import { buildResult, buildSetup } from '../../test/factories';
import { openTestLog } from '../../test/fixtures/testLog';

const SETUP_INPUT = {
  ...createBlankSetupInput('C'),
  food: 'Tofu 🌶',
  temperature: { text: '1.8,', unit: 'F' },
  promptId: 'frz-01',
};
const RESULT_INPUT = buildResult({ crispness: null, notes: ' "Pale"\n' });
const NEW_TRIAL_KEY = { form: 'setup', trialId: null };

let log;
let trialId;
let keys;

beforeEach(async () => {
  log = await openTestLog();
  trialId = await log.createDraft({ food: 'Wings' });
  keys = {
    newTrial: NEW_TRIAL_KEY,
    setup: { form: 'setup', trialId },
    result: { form: 'result', trialId },
  };
  await log.snapshots.saveSnapshot(keys.newTrial, SETUP_INPUT);
  await log.snapshots.saveSnapshot(keys.setup, createBlankSetupInput('F'));
  await log.snapshots.saveSnapshot(keys.result, RESULT_INPUT);
});

async function listStoredKeyNames() {
  const names = [];
  for (const [name, key] of Object.entries(keys)) {
    if (await log.snapshots.findSnapshot(key)) {
      names.push(name);
    }
  }
  return names;
}

test('each form keeps its own input, as typed', async () => {
  const { findSnapshot } = log.snapshots;

  expect(await findSnapshot(keys.newTrial)).toEqual(SETUP_INPUT);
  expect(await findSnapshot(keys.setup)).toEqual(createBlankSetupInput('F'));
  expect(await findSnapshot(keys.result)).toEqual(RESULT_INPUT);
});

test("a trial does not see another trial's snapshot", async () => {
  const key = { form: 'result', trialId: await log.trials.cloneTrial(trialId) };

  expect(await log.snapshots.findSnapshot(key)).toBeNull();
});

test.each(['newTrial', 'setup'])('saving %s again replaces it', async name => {
  const input = { ...SETUP_INPUT, food: 'Bacon' };

  await log.snapshots.saveSnapshot(keys[name], input);

  expect(await log.snapshots.findSnapshot(keys[name])).toEqual(input);
  expect(await log.execute('SELECT 1 FROM snapshots')).toHaveLength(3);
});

test('a snapshot is not a trial', async () => {
  expect(await log.listTrialIds()).toEqual([trialId]);
});

describe('findNewestSnapshot', () => {
  test('names the food of a saved trial', async () => {
    expect(await log.snapshots.findNewestSnapshot()).toMatchObject({
      ...keys.result,
      food: 'Wings',
    });
  });

  test('returns the last one written, with its typed food and prompt', async () => {
    await log.snapshots.saveSnapshot(keys.newTrial, SETUP_INPUT);

    expect(await log.snapshots.findNewestSnapshot()).toEqual({
      ...keys.newTrial,
      food: 'Tofu 🌶',
      promptId: 'frz-01',
      updatedAt: expect.any(String),
    });
  });

  test('returns null after a reset', async () => {
    await log.resetAll();

    expect(await log.snapshots.findNewestSnapshot()).toBeNull();
  });
});

test.each([
  ['createTrial', ['setup', 'result'], () => log.createDraft()],
  [
    'updateSetup',
    ['newTrial', 'result'],
    () => log.trials.updateSetup(trialId, buildSetup()),
  ],
  [
    'saveResult',
    ['newTrial', 'setup'],
    () => log.trials.saveResult(trialId, buildResult()),
  ],
  [
    'cloneTrial',
    ['newTrial', 'setup', 'result'],
    () => log.trials.cloneTrial(trialId),
  ],
  ['deleteTrial', ['newTrial'], () => log.trials.deleteTrial(trialId)],
  [
    'deleteSnapshot',
    ['setup', 'result'],
    () => log.snapshots.deleteSnapshot(keys.newTrial),
  ],
])('%s leaves the snapshots %j', async (_name, expected, runWrite) => {
  await runWrite();

  expect(await listStoredKeyNames()).toEqual(expected);
});

test('a late write cannot bring back the snapshot of a deleted trial', async () => {
  await log.trials.deleteTrial(trialId);

  await expect(
    log.snapshots.saveSnapshot(keys.result, RESULT_INPUT),
  ).rejects.toThrow('FOREIGN KEY');
});
