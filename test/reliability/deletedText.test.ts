import { generateTrials, insertTrials } from '../../dev/generatedLog';
import { buildResult } from '../factories';
import { openTestLog } from '../fixtures/testLog';

let log;

beforeEach(async () => {
  log = await openTestLog();
});

/** Puts "marker<number>;" in every text field and so in every derived column. */
function addMarker(values, number) {
  const marker = `Marker${number};`;
  return {
    ...values,
    food: `${values.food ?? ''} ${marker}`,
    applianceLabel: `${values.applianceLabel ?? ''} ${marker}`,
    sourceNote: marker,
    amount: marker,
    midpointNote: marker,
    notes: `${marker} ${values.notes ?? ''}`,
    nextAdjustment: marker,
  };
}

/** Ignores case, because the food key and the search columns change it. */
function listStoredMarkers() {
  const text = Buffer.from(log.exportBytes()).toString('latin1');
  const numbers = [...text.matchAll(/marker(\d+);/gi)].map(match =>
    Number(match[1]),
  );
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** Lengthening rows in a scattered order makes SQLite rebalance its pages. */
async function createEditedLog(trialCount) {
  const trials = generateTrials(trialCount).map(trial =>
    addMarker(trial, trial.sequence),
  );
  await insertTrials(log.execute, trials);
  const scatteredTrials = [...trials].sort((a, b) => a.id.localeCompare(b.id));
  for (const trial of scatteredTrials.slice(trialCount / 2)) {
    const notes = trial.notes.repeat(1 + (trial.sequence % 7));
    await log.trials.saveResult(trial.id, buildResult({ notes }));
  }
  return scatteredTrials;
}

test('a delete removes the text of a trial and of its snapshot', async () => {
  await log.createPreferred(addMarker({}, 1));
  const trialId = await log.createPreferred(addMarker({}, 2));
  await log.snapshots.saveSnapshot(
    { form: 'setup', trialId },
    addMarker({}, 3),
  );
  expect(listStoredMarkers()).toEqual([1, 2, 3]);

  await log.trials.deleteTrial(trialId);

  expect(listStoredMarkers()).toEqual([1]);
});

test('a delete removes notes that are longer than a page', async () => {
  const id = await log.createCompleted({
    notes: `${'🍗'.repeat(1990)}Marker1;`,
  });
  expect(listStoredMarkers()).toEqual([1]);

  await log.trials.deleteTrial(id);

  expect(listStoredMarkers()).toEqual([]);
});

test('discarding a snapshot removes each version of its text', async () => {
  const key = { form: 'setup', trialId: null };
  await log.snapshots.saveSnapshot(
    key,
    addMarker({ notes: 'Long'.repeat(99) }, 1),
  );
  await log.snapshots.saveSnapshot(key, addMarker({}, 2));

  await log.snapshots.deleteSnapshot(key);

  expect(listStoredMarkers()).toEqual([]);
});

test('deleting half of a much edited log leaves only the other half', async () => {
  const trials = await createEditedLog(1000);
  const keptTrials = trials.filter(trial => trial.sequence % 2 === 0);

  for (const trial of trials.filter(({ sequence }) => sequence % 2 === 1)) {
    await log.trials.deleteTrial(trial.id);
  }

  expect(listStoredMarkers()).toEqual(
    keptTrials.map(trial => trial.sequence).sort((a, b) => a - b),
  );
});

test('the deferred compaction removes what deletes left in a large log', async () => {
  const trials = await createEditedLog(6000);
  const keptTrials = trials.filter(trial => trial.sequence % 4 !== 0);
  for (const trial of trials.filter(({ sequence }) => sequence % 4 === 0)) {
    await log.trials.deleteTrial(trial.id);
  }
  expect(listStoredMarkers().length).toBeGreaterThan(keptTrials.length);

  await log.runDeferredCompaction();

  expect(listStoredMarkers()).toEqual(
    keptTrials.map(trial => trial.sequence).sort((a, b) => a - b),
  );
});

test('a reset removes all text from a large log at once', async () => {
  await createEditedLog(4000);
  await log.prompts.updatePrompt('frz-01', {
    title: 'Marker0;',
    hint: 'Marker0;',
  });
  await log.snapshots.saveSnapshot(
    { form: 'setup', trialId: null },
    addMarker({}, 0),
  );
  expect(listStoredMarkers()).toHaveLength(4001);

  await log.resetAll();

  expect(listStoredMarkers()).toEqual([]);
});
