import { buildResult, buildSetup } from '../../test/factories';
import {
  listAllPages,
  listIds,
  openTestLog,
} from '../../test/fixtures/testLog';
import { PAGE_SIZE } from './trialPages';

let log;

beforeEach(async () => {
  log = await openTestLog();
});

afterEach(() => {
  jest.useRealTimers();
});

/** Returns the new IDs, newest first. */
async function createDrafts(count, overrides?) {
  const ids = [];
  while (ids.length < count) {
    ids.unshift(await log.createDraft(overrides));
  }
  return ids;
}

describe('list order', () => {
  test('is insertion order when the clock stops or goes back', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-06') });
    const earlierIds = await createDrafts(2);
    jest.setSystemTime(new Date('2020-01-01'));
    const lastId = await log.createDraft();

    expect(await log.listTrialIds()).toEqual([lastId, ...earlierIds]);
  });

  test('does not change when a trial is edited', async () => {
    const ids = await createDrafts(2);

    await log.trials.updateSetup(ids[1], buildSetup({ food: 'Tofu' }));
    await log.trials.saveResult(ids[1], buildResult());

    expect(await log.listTrialIds()).toEqual(ids);
  });
});

test.each([
  ['all', ['Preferred', 'Completed', 'Draft']],
  ['drafts', ['Draft']],
  ['completed', ['Preferred', 'Completed']],
  ['preferred', ['Preferred']],
])('the filter %s lists %j', async (filter, expected) => {
  await log.createDraft({ food: 'Draft' });
  await log.createCompleted({ food: 'Completed' });
  await log.createPreferred({ food: 'Preferred' });

  const trials = await log.listTrials({ filter });

  expect(trials.map(trial => trial.food)).toEqual(expected);
});

describe('search', () => {
  test.each([
    ['jalapeno', ['Jalapeño']],
    ['LAPEÑ', ['Jalapeño']],
    ['Joe’s', ["Joe's gyoza"]],
    ['%', ['100% beef']],
    ['_', ['mini_pizza']],
    ['cosori', ['Jalapeño']],
    ['cosori  jala', ['Jalapeño']],
    ['cosori beef', []],
    ['bag', []],
  ])('for %j finds %j', async (searchText, expected) => {
    await log.createDraft({ food: 'Jalapeño', applianceLabel: 'Cosori' });
    await log.createDraft({ food: "Joe's gyoza", sourceNote: 'Bag' });
    await log.createDraft({ food: '100% beef' });
    await log.createDraft({ food: 'mini_pizza' });

    const trials = await log.listTrials({ searchText });

    expect(trials.map(trial => trial.food)).toEqual(expected);
  });

  test('combines with the filter', async () => {
    const id = await log.createDraft({ food: 'Wings' });
    await log.createDraft({ food: 'Tofu' });
    await log.createCompleted({ food: 'Wings' });

    expect(
      await log.listTrialIds({ filter: 'drafts', searchText: 'wings' }),
    ).toEqual([id]);
  });
});

describe('paging', () => {
  function listPage(cursor) {
    return log.trials.listTrials({ filter: 'all', searchText: '', cursor });
  }

  test.each([
    [0, [0]],
    [PAGE_SIZE, [PAGE_SIZE]],
    [PAGE_SIZE * 2 + 1, [PAGE_SIZE, PAGE_SIZE, 1]],
  ])('splits %d trials into pages of %j', async (count, pageLengths) => {
    const ids = await createDrafts(count);

    const pages = await listAllPages(listPage);

    expect(pages.map(page => page.length)).toEqual(pageLengths);
    expect(listIds(pages.flat())).toEqual(ids);
  });

  test('continues after the trial at the cursor is deleted', async () => {
    const ids = await createDrafts(PAGE_SIZE + 2);
    const { trials, nextCursor } = await listPage(null);

    await log.trials.deleteTrial(trials.at(-1).id);

    const page = await listPage(nextCursor);
    expect(listIds(page.trials)).toEqual(ids.slice(PAGE_SIZE));
  });
});

describe('comparison candidates', () => {
  async function listCandidateIds(trialId, searchText = '') {
    const pages = await listAllPages(cursor =>
      log.trials.listComparisonCandidates({ trialId, searchText, cursor }),
    );
    return listIds(pages.flat());
  }

  test.each([0, 1, PAGE_SIZE - 2, PAGE_SIZE - 1, PAGE_SIZE, PAGE_SIZE * 2])(
    'are the parent, %d of the same food, then the rest',
    async sameFoodCount => {
      const olderIds = await createDrafts(PAGE_SIZE, { food: 'Tofu' });
      const parentId = await log.createCompleted({ food: 'Wings' });
      const sameFoodIds = await createDrafts(sameFoodCount, { food: 'WINGS' });
      const id = await log.trials.cloneTrial(parentId);
      const newerIds = await createDrafts(3, { food: 'Bacon' });

      expect(await listCandidateIds(id)).toEqual([
        parentId,
        ...sameFoodIds,
        ...newerIds,
        ...olderIds,
      ]);
    },
  );

  test('list a parent of another food once', async () => {
    const parentId = await log.createDraft({ food: 'Tofu' });
    const sameFoodId = await log.createDraft({ food: 'Wings' });
    const id = await log.trials.cloneTrial(parentId);
    await log.trials.updateSetup(id, buildSetup({ food: 'Wings' }));

    expect(await listCandidateIds(id)).toEqual([parentId, sameFoodId]);
  });

  test('are narrowed by search, the parent included', async () => {
    const id = await log.trials.cloneTrial(await log.createDraft());
    const tofuId = await log.createDraft({ food: 'Tofu' });

    expect(await listCandidateIds(id, 'tofu')).toEqual([tofuId]);
  });

  test('never include the trial itself', async () => {
    expect(await listCandidateIds(await log.createDraft())).toEqual([]);
  });
});
