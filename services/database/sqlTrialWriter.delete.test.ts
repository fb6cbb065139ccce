import { openTestLog } from '../../test/fixtures/testLog';

let log;
let rootId;
let childId;
let grandchildId;

beforeEach(async () => {
  log = await openTestLog();
  rootId = await log.createDraft();
  childId = await log.trials.cloneTrial(rootId);
  grandchildId = await log.trials.cloneTrial(childId);
});

test('deleting a trial without children changes no other trial', async () => {
  const [, ...olderTrials] = await log.listTrials();

  await log.trials.deleteTrial(grandchildId);

  expect(await log.listTrials()).toEqual(olderTrials);
});

test('the children of a deleted trial move to its parent, with a marker', async () => {
  await log.trials.deleteTrial(childId);

  expect(await log.trials.listLineageMembers(rootId)).toMatchObject([
    { id: rootId, hasDeletedParent: false },
    { id: grandchildId, parentTrialId: rootId, hasDeletedParent: true },
  ]);
});

test('the oldest remaining member replaces a deleted root', async () => {
  const siblingId = await log.trials.cloneTrial(rootId);

  await log.trials.deleteTrial(rootId);

  const members = await log.trials.listLineageMembers(siblingId);
  expect(members.map(trial => trial.rootTrialId)).toEqual(
    Array(3).fill(childId),
  );
});

test('the children of a deleted root become top-level, with a marker', async () => {
  const siblingId = await log.trials.cloneTrial(rootId);

  await log.trials.deleteTrial(rootId);

  expect(await log.trials.listLineageMembers(siblingId)).toMatchObject([
    { id: childId, parentTrialId: null, hasDeletedParent: true },
    { id: grandchildId, parentTrialId: childId, hasDeletedParent: false },
    { id: siblingId, parentTrialId: null, hasDeletedParent: true },
  ]);
});

test('a clone does not inherit the marker', async () => {
  await log.trials.deleteTrial(childId);

  const id = await log.trials.cloneTrial(grandchildId);

  expect((await log.getTrial(id)).hasDeletedParent).toBe(false);
});
