import { buildResult, buildSetup } from '../factories';
import { dumpDatabase, openTestLog } from '../fixtures/testLog';
import { createMemoryStorage } from '../memoryStorage';

const FULL_MESSAGE = 'database or disk is full';
const LONG_NOTES = '🍗'.repeat(2000);
const LONG_SETUP = buildSetup({ sourceNote: '🍗'.repeat(200) });
const MAX_ATTEMPT_COUNT = 100;

// SQLite raises a limit below the current size to that size.
const FORBID_GROWTH = 'PRAGMA max_page_count = 1';
const ALLOW_GROWTH = 'PRAGMA max_page_count = 1000000';

let log;
let trialId;

beforeEach(async () => {
  log = await openTestLog();
  trialId = await log.createDraft(LONG_SETUP);
  await log.execute(FORBID_GROWTH);
});

/** Returns the error, and the state before the attempt that failed. */
async function repeatUntilFailure(runWrite) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const before = log.dumpDatabase();
    try {
      await runWrite();
    } catch (error) {
      return { error, before };
    }
  }
  throw new Error(`No failure in ${MAX_ATTEMPT_COUNT} attempts`);
}

test.each([
  ['createTrial', () => log.createDraft(LONG_SETUP)],
  ['cloneTrial', () => log.trials.cloneTrial(trialId)],
  [
    'saveResult',
    () => log.trials.saveResult(trialId, buildResult({ notes: LONG_NOTES })),
  ],
  [
    'saveSnapshot',
    () =>
      log.snapshots.saveSnapshot(
        { form: 'result', trialId },
        { notes: LONG_NOTES },
      ),
  ],
])(
  '%s changes nothing in a full database, and succeeds once there is space',
  async (_name, runWrite) => {
    const { error, before } = await repeatUntilFailure(runWrite);

    expect(error.message).toBe(FULL_MESSAGE);
    expect(log.dumpDatabase()).toEqual(before);

    await log.execute(ALLOW_GROWTH);
    await runWrite();
    expect(log.dumpDatabase()).not.toEqual(before);
  },
);

test('deleting a trial from a full database makes space for another', async () => {
  await repeatUntilFailure(() => log.createDraft(LONG_SETUP));

  await log.trials.deleteTrial(trialId);

  const id = await log.createDraft(LONG_SETUP);
  expect(await log.getTrial(id)).toMatchObject(LONG_SETUP);
});

test('a migration that runs out of space leaves no table behind', async () => {
  const { storage, driver } = await createMemoryStorage();
  const before = dumpDatabase(driver.database);
  driver.database.run('PRAGMA max_page_count = 8');

  await expect(storage.open()).rejects.toThrow(FULL_MESSAGE);
  expect(dumpDatabase(driver.database)).toEqual(before);

  driver.database.run(ALLOW_GROWTH);
  const { prompts } = await storage.open();
  expect(await prompts.listPrompts()).toHaveLength(24);
});
