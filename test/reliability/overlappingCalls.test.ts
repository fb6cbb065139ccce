import { buildSetup } from '../factories';
import { openTestLog } from '../fixtures/testLog';
import { listViolations } from './invariants';

let log;

beforeEach(async () => {
  log = await openTestLog();
});

afterEach(async () => {
  expect(listViolations(await log.listTrials())).toEqual([]);
});

test('two new trials are both stored, in call order', async () => {
  const ids = await Promise.all([log.createDraft(), log.createDraft()]);

  expect(await log.listTrialIds()).toEqual(ids.reverse());
});

test('of two edits of one trial, the later one is stored whole', async () => {
  const id = await log.createDraft();
  const laterSetup = buildSetup({ food: 'Tofu' });

  await Promise.all([
    log.trials.updateSetup(id, buildSetup({ amount: '300 g' })),
    log.trials.updateSetup(id, laterSetup),
  ]);

  expect(await log.getTrial(id)).toMatchObject(laterSetup);
});

test('of two marks for one food, the later one keeps the star', async () => {
  const ids = [await log.createCompleted(), await log.createCompleted()];

  await Promise.all(ids.map(id => log.trials.markPreferred(id)));

  expect(await log.listTrialIds({ filter: 'preferred' })).toEqual([ids[1]]);
});

test('a delete during a clone makes the clone the root', async () => {
  const id = await log.createDraft();

  const [cloneId] = await Promise.all([
    log.trials.cloneTrial(id),
    log.trials.deleteTrial(id),
  ]);

  expect(await log.listTrials()).toMatchObject([
    { id: cloneId, rootTrialId: cloneId, hasDeletedParent: true },
  ]);
});

test('a clone during a delete is rejected', async () => {
  const id = await log.createDraft();

  const results = await Promise.allSettled([
    log.trials.deleteTrial(id),
    log.trials.cloneTrial(id),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected' },
  ]);
  expect(await log.listTrials()).toEqual([]);
});

test('a failed write does not roll back the write queued after it', async () => {
  const draftId = await log.createDraft();

  const [marking, cloning] = await Promise.allSettled([
    log.trials.markPreferred(draftId),
    log.trials.cloneTrial(draftId),
  ]);

  expect(marking.status).toBe('rejected');
  expect(await log.listTrialIds()).toEqual([cloning.value, draftId]);
});

test('a read during a write never sees uncommitted rows', async () => {
  log.failures.write = true;

  const [saving, ...readings] = await Promise.allSettled([
    log.createDraft(),
    ...Array.from({ length: 10 }, () => log.trials.countTrials()),
  ]);

  expect(saving.status).toBe('rejected');
  expect(readings.map(({ value }) => value.totalCount)).toEqual(
    Array(10).fill(0),
  );
});

test('a save deletes the snapshot whose write was still running', async () => {
  await Promise.all([
    log.snapshots.saveSnapshot({ form: 'setup', trialId: null }, {}),
    log.createDraft(),
  ]);

  expect(await log.snapshots.findNewestSnapshot()).toBeNull();
});
