import { buildSetup } from '../../test/factories';
import { openTestLog } from '../../test/fixtures/testLog';

let log;

beforeEach(async () => {
  log = await openTestLog();
});

function listPreferredIds() {
  return log.listTrialIds({ filter: 'preferred' });
}

describe('markPreferred', () => {
  test.each([
    ['Wings', 'Wings'],
    ['Wings', 'WINGS'],
    ['Éclair', 'éclair'],
    ['Jalape\u00f1o', 'Jalapen\u0303o'],
  ])('moves the star from %j to %j', async (firstFood, secondFood) => {
    await log.createPreferred({ food: firstFood });
    const id = await log.createCompleted({ food: secondFood });

    await log.trials.markPreferred(id);

    expect(await listPreferredIds()).toEqual([id]);
  });

  test('leaves the star of another food', async () => {
    const tofuId = await log.createPreferred({ food: 'Tofu' });
    const wingsId = await log.createPreferred({ food: 'Wings' });

    expect(await listPreferredIds()).toEqual([wingsId, tofuId]);
  });

  test('keeps the star when repeated', async () => {
    const id = await log.createPreferred();

    await log.trials.markPreferred(id);

    expect(await listPreferredIds()).toEqual([id]);
  });

  test('rejects a draft and leaves the current star', async () => {
    const preferredId = await log.createPreferred();
    const draftId = await log.createDraft();

    await expect(log.trials.markPreferred(draftId)).rejects.toThrow(
      'preferredRequiresCompleted',
    );
    expect(await listPreferredIds()).toEqual([preferredId]);
  });
});

test('findPreferredTrial looks up the food key', async () => {
  const id = await log.createPreferred({ food: 'Wings' });

  expect(await log.trials.findPreferredTrial(' wings ')).toMatchObject({ id });
  expect(await log.trials.findPreferredTrial('Wing')).toBeNull();
});

test.each(['unmarkPreferred', 'deleteTrial'])(
  '%s leaves the food without a preferred trial',
  async method => {
    await log.createCompleted();
    const id = await log.createPreferred();

    await log.trials[method](id);

    expect(await listPreferredIds()).toEqual([]);
  },
);

describe("changing a preferred trial's food", () => {
  test('moves its star to the new key', async () => {
    const id = await log.createPreferred({ food: 'Wings' });

    await log.trials.updateSetup(id, buildSetup({ food: 'Tofu' }));

    expect(await log.trials.findPreferredTrial('Tofu')).toMatchObject({ id });
    expect(await log.trials.findPreferredTrial('Wings')).toBeNull();
  });

  test('keeps its star when the key stays the same', async () => {
    const id = await log.createPreferred({ food: 'Wings' });

    await log.trials.updateSetup(id, buildSetup({ food: 'WINGS' }));

    expect(await listPreferredIds()).toEqual([id]);
  });

  test('with "replace" unmarks the preferred trial of the new key', async () => {
    await log.createPreferred({ food: 'Tofu' });
    const id = await log.createPreferred({ food: 'Wings' });

    await log.trials.updateSetup(id, buildSetup({ food: 'Tofu' }), 'replace');

    expect(await listPreferredIds()).toEqual([id]);
  });

  test.each(['keepCurrent', undefined])(
    'with %j saves the edit and unmarks this trial',
    async resolution => {
      const tofuId = await log.createPreferred({ food: 'Tofu' });
      const id = await log.createPreferred({ food: 'Wings' });

      await log.trials.updateSetup(
        id,
        buildSetup({ food: 'Tofu' }),
        resolution,
      );

      expect((await log.getTrial(id)).food).toBe('Tofu');
      expect(await listPreferredIds()).toEqual([tofuId]);
    },
  );
});

test('editing an unmarked trial never takes the star', async () => {
  const tofuId = await log.createPreferred({ food: 'Tofu' });
  const id = await log.createCompleted({ food: 'Wings' });

  await log.trials.updateSetup(id, buildSetup({ food: 'Tofu' }), 'replace');

  expect(await listPreferredIds()).toEqual([tofuId]);
});
