import { buildResult, buildSetup, buildTrial } from '../../test/factories';
import { openTestLog } from '../../test/fixtures/testLog';

const MONDAY = '2027-01-04T18:00:00.000Z';
const TUESDAY = '2027-01-05T18:00:00.000Z';
const FULL_SETUP = buildSetup({
  applianceLabel: 'Ninja',
  sourceNote: 'Bag directions',
  temperatureValue: 392.5,
  temperatureUnit: 'F',
  amount: '300 g',
  startingState: 'frozen',
  preheat: true,
  preheatMin: 0,
  basketLoad: 'crowded',
  midpointAction: 'shake',
  midpointNote: 'Halfway',
});
const FULL_RESULT = buildResult({
  browning: 1,
  crispness: 3,
  centerTexture: 5,
  notes: 'Pale',
  nextAdjustment: 'Longer',
});

let log;

beforeEach(async () => {
  log = await openTestLog();
  jest.useFakeTimers({ now: new Date(MONDAY) });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('createTrial', () => {
  test('stores a draft that is its own root', async () => {
    const id = await log.trials.createTrial(FULL_SETUP, 'frz-01');

    expect(await log.getTrial(id)).toEqual(
      buildTrial({
        ...FULL_SETUP,
        id,
        rootTrialId: id,
        promptId: 'frz-01',
        createdAt: MONDAY,
        updatedAt: MONDAY,
      }),
    );
  });

  test('assigns a version 4 UUID', async () => {
    expect(await log.createDraft()).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
    );
  });

  test.each([`"Joe's"`, '100%', '<b>', '🍗'.repeat(80), 'فلافل', '007', '?'])(
    'stores the text %j as typed',
    async food => {
      const id = await log.createDraft({ food });

      expect((await log.getTrial(id)).food).toBe(food);
    },
  );
});

describe('updateSetup', () => {
  test('changes only the setup and updatedAt of a completed trial', async () => {
    const id = await log.createCompleted(FULL_RESULT);
    const before = await log.getTrial(id);
    jest.setSystemTime(new Date(TUESDAY));

    await log.trials.updateSetup(id, FULL_SETUP);

    expect(await log.getTrial(id)).toEqual({
      ...before,
      ...FULL_SETUP,
      updatedAt: TUESDAY,
    });
  });

  test('updates what search finds', async () => {
    const id = await log.createDraft({ food: 'Wings' });

    await log.trials.updateSetup(id, buildSetup({ food: 'Tofu' }));

    expect(await log.listTrialIds({ searchText: 'tofu' })).toEqual([id]);
    expect(await log.listTrialIds({ searchText: 'wings' })).toEqual([]);
  });
});

describe('saveResult', () => {
  test('completes a draft', async () => {
    const id = await log.createDraft();
    jest.setSystemTime(new Date(TUESDAY));

    await log.trials.saveResult(id, FULL_RESULT);

    expect(await log.getTrial(id)).toMatchObject({
      ...FULL_RESULT,
      status: 'completed',
      createdAt: MONDAY,
      completedAt: TUESDAY,
    });
  });

  test('keeps completedAt and the star when it replaces a result', async () => {
    const id = await log.createPreferred();
    jest.setSystemTime(new Date(TUESDAY));

    await log.trials.saveResult(id, FULL_RESULT);

    expect(await log.getTrial(id)).toMatchObject({
      ...FULL_RESULT,
      isPreferred: true,
      completedAt: MONDAY,
      updatedAt: TUESDAY,
    });
  });
});

describe('cloneTrial', () => {
  test('copies the setup and clears the result and the star', async () => {
    const parentId = await log.createPreferred({
      ...FULL_SETUP,
      ...FULL_RESULT,
    });
    jest.setSystemTime(new Date(TUESDAY));

    const id = await log.trials.cloneTrial(parentId);

    expect(await log.getTrial(id)).toEqual(
      buildTrial({
        ...FULL_SETUP,
        id,
        sequence: 2,
        parentTrialId: parentId,
        rootTrialId: parentId,
        createdAt: TUESDAY,
        updatedAt: TUESDAY,
      }),
    );
  });

  test('inherits the root through a draft', async () => {
    const rootId = await log.createDraft();
    const childId = await log.trials.cloneTrial(rootId);

    const id = await log.trials.cloneTrial(childId);

    expect(await log.getTrial(id)).toMatchObject({
      parentTrialId: childId,
      rootTrialId: rootId,
    });
  });
});

test.each([
  ['updateSetup', buildSetup()],
  ['saveResult', buildResult()],
  ['cloneTrial', undefined],
  ['markPreferred', undefined],
  ['deleteTrial', undefined],
])('%s rejects an unknown trial ID', async (method, argument) => {
  await expect(log.trials[method]('unknown', argument)).rejects.toThrow(
    'No trial has id unknown',
  );
});
