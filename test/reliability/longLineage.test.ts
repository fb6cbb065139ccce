import { generateTrials, insertTrials } from '../../dev/generatedLog';
import { buildLineage } from '../../domain/lineage';
import { listIds, openTestLog } from '../fixtures/testLog';

const CHAIN = generateTrials(2000).map((trial, index, trials) => ({
  ...trial,
  rootTrialId: trials[0].id,
  parentTrialId: trials[index - 1]?.id ?? null,
}));

let log;

beforeEach(async () => {
  log = await openTestLog();
  await insertTrials(log.execute, CHAIN);
});

async function listShownIds() {
  const members = await log.trials.listLineageMembers(CHAIN.at(-1).id);
  return buildLineage(members).map(node => node.trial.id);
}

test('a chain of 2,000 clones is shown whole and in order', async () => {
  expect(await listShownIds()).toEqual(listIds(CHAIN));
});

test('a chain of 2,000 clones survives the delete of its root', async () => {
  await log.trials.deleteTrial(CHAIN[0].id);

  expect(await listShownIds()).toEqual(listIds(CHAIN.slice(1)));
});

test('a chain of 2,000 clones can be reset', async () => {
  await log.resetAll();

  expect(await log.listTrials()).toEqual([]);
});
