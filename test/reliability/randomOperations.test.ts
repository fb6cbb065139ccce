import { deepStrictEqual, rejects } from 'node:assert';
import fc from 'fast-check';
import { getFoodKey } from '../../domain/text';
import { openTestLog } from '../fixtures/testLog';
import { resultArbitrary, SEED, setupArbitrary } from './arbitraries';
import { listViolations } from './invariants';

const OPERATION_WEIGHTS = {
  create: 6,
  edit: 8,
  complete: 10,
  clone: 10,
  prefer: 10,
  unprefer: 2,
  delete: 9,
  reset: 1,
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  targetIndex: fc.nat(1000),
  setup: setupArbitrary,
  result: resultArbitrary,
  resolution: fc.constantFrom('replace', 'keepCurrent'),
});

/**
 * Each runs one write and returns what it did: the number of trials added, and
 * the ID and values of the trial that it wrote.
 */
const OPERATIONS = {
  create: async (log, _target, { setup }) => ({
    addedCount: 1,
    id: await log.trials.createTrial(setup),
    values: setup,
  }),
  edit: async (log, { id }, { setup, resolution }) => {
    await log.trials.updateSetup(id, setup, resolution);
    return { addedCount: 0, id, values: setup };
  },
  complete: async (log, { id }, { result }) => {
    await log.trials.saveResult(id, result);
    return { addedCount: 0, id, values: { ...result, status: 'completed' } };
  },
  clone: async (log, { id, rootTrialId }) => ({
    addedCount: 1,
    id: await log.trials.cloneTrial(id),
    values: { parentTrialId: id, rootTrialId, status: 'draft' },
  }),
  prefer: async (log, { id, status }) => {
    const marking = log.trials.markPreferred(id);
    await (status === 'draft' ? rejects(marking) : marking);
    return { addedCount: 0, id, values: { isPreferred: status !== 'draft' } };
  },
  unprefer: async (log, { id }) => {
    await log.trials.unmarkPreferred(id);
    return { addedCount: 0, id, values: { isPreferred: false } };
  },
  delete: async (log, { id }) => {
    await log.trials.deleteTrial(id);
    return { addedCount: -1, id };
  },
};

/** Returns `trial` with the only side effects that a write to `target` may have. */
function applySideEffects(trial, target, written, after) {
  if (written) {
    const losesStar =
      written.isPreferred &&
      getFoodKey(written.food) === getFoodKey(trial.food);
    return losesStar ? { ...trial, isPreferred: false } : trial;
  }
  const expected = { ...trial };
  if (trial.parentTrialId === target.id) {
    expected.parentTrialId = target.parentTrialId;
    expected.hasDeletedParent = true;
  }
  if (trial.rootTrialId === target.id) {
    // listViolations checks which member is the new root.
    expected.rootTrialId = after.find(({ id }) => id === trial.id).rootTrialId;
  }
  return expected;
}

// node:assert replaces expect() in this loop because it is several times faster.
async function runAndVerify(log, before, operation) {
  if (operation.name === 'reset') {
    await log.resetAll();
    deepStrictEqual((await log.listTrials()).length, 0);
    return [];
  }
  const target = before[operation.targetIndex % before.length];
  const runOperation = target ? OPERATIONS[operation.name] : OPERATIONS.create;

  const { addedCount, id, values } = await runOperation(log, target, operation);

  const after = await log.listTrials();
  const written = after.find(trial => trial.id === id);
  deepStrictEqual(listViolations(after), []);
  deepStrictEqual(after.length, before.length + addedCount);
  deepStrictEqual(written, values && { ...written, ...values });
  deepStrictEqual(
    after.filter(trial => trial.id !== id),
    before
      .filter(trial => trial.id !== id)
      .map(trial => applySideEffects(trial, target, written, after)),
  );
  return after;
}

test('10,000 random operations keep the log valid and change no other trial', async () => {
  let operationCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 150, size: 'max' }),
      async operations => {
        const log = await openTestLog();
        let trials = [];
        for (const operation of operations) {
          trials = await runAndVerify(log, trials, operation);
          operationCount++;
        }
        log.driver.database.close();
      },
    ),
    { seed: SEED, numRuns: 150 },
  );

  expect(operationCount).toBeGreaterThanOrEqual(10000);
}, 180000);
