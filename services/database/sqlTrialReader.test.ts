import { listIds, openTestLog } from '../../test/fixtures/testLog';

let log;

beforeEach(async () => {
  log = await openTestLog();
});

describe('listNameSuggestions', () => {
  async function listFoodSuggestions(foods, text) {
    for (const food of foods) {
      await log.createDraft({ food });
    }
    return log.trials.listNameSuggestions('food', text);
  }

  test('offers five names at most, most recently used first', async () => {
    const foods = ['A', 'B', 'C', 'D', 'E', 'F', 'A'];

    expect(await listFoodSuggestions(foods, '')).toEqual([
      'A',
      'F',
      'E',
      'D',
      'C',
    ]);
  });

  test('offers a name once, in its latest spelling', async () => {
    expect(await listFoodSuggestions(['wings', 'Wings'], 'w')).toEqual([
      'Wings',
    ]);
  });

  test('matches anywhere in the name, ignoring case and accents', async () => {
    expect(await listFoodSuggestions(['Jalapeño', 'Tofu'], 'PENO')).toEqual([
      'Jalapeño',
    ]);
  });

  test('offers nothing that the cook has not entered', async () => {
    expect(await listFoodSuggestions([], 'Wings')).toEqual([]);
  });

  test('skips blank appliances', async () => {
    await log.createDraft({ applianceLabel: 'Ninja' });
    await log.createDraft({ applianceLabel: '' });

    expect(await log.trials.listNameSuggestions('applianceLabel', '')).toEqual([
      'Ninja',
    ]);
  });
});

test('countTrials counts all trials and the preferred ones', async () => {
  await log.createDraft();
  await log.createCompleted();
  await log.createPreferred();

  expect(await log.trials.countTrials()).toEqual({
    totalCount: 3,
    preferredCount: 1,
  });
});

describe('findTrialDetail', () => {
  test('returns the parent and the number of direct children', async () => {
    const parentId = await log.createDraft();
    const id = await log.trials.cloneTrial(parentId);
    await log.trials.cloneTrial(id);
    await log.trials.cloneTrial(await log.trials.cloneTrial(id));

    expect(await log.trials.findTrialDetail(id)).toMatchObject({
      trial: { id },
      parent: { id: parentId },
      childCount: 2,
    });
  });

  test('returns null for an unknown trial ID', async () => {
    expect(await log.trials.findTrialDetail('unknown')).toBeNull();
  });
});

describe('listLineageMembers', () => {
  test('lists the trials that share a root, oldest first', async () => {
    const rootId = await log.createDraft();
    const childId = await log.trials.cloneTrial(rootId);
    await log.createDraft();
    const siblingId = await log.trials.cloneTrial(rootId);

    const members = await log.trials.listLineageMembers(childId);

    expect(listIds(members)).toEqual([rootId, childId, siblingId]);
  });

  test('is empty for an unknown trial ID', async () => {
    expect(await log.trials.listLineageMembers('unknown')).toEqual([]);
  });
});

test('a failed read rejects instead of returning an empty list', async () => {
  log.failures.read = true;

  await expect(log.listTrials()).rejects.toThrow('Simulated read failure');
});
