import { screen } from '@testing-library/react-native';
import { fillInputs, getButton, pressButtons } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

describe('on Detail', () => {
  test('the first star for a food needs no confirmation', async () => {
    await app.addCompleted();
    await app.launch();

    await pressButtons(/^Wings/, 'Mark preferred');

    expect(screen.getByText('Preferred')).toBeOnTheScreen();
  });

  test('the star can be removed', async () => {
    await app.addPreferred();
    await app.launch();

    await pressButtons(/^Wings/, 'Unmark preferred');

    expect(screen.queryByText('Preferred')).toBeNull();
  });
});

describe('the replace dialog', () => {
  let currentId;

  beforeEach(async () => {
    currentId = await app.addPreferred({
      temperatureValue: 210,
      applianceLabel: 'Basket',
    });
    await app.addCompleted({ food: 'WINGS' });
    await app.launch();
    await pressButtons(/^WINGS/, 'Mark preferred');
  });

  test('names the trial that loses the star', () => {
    expect(
      screen.getByText(/your .*10.* trial: 210 °C for 12:00 in Basket\./),
    ).toBeOnTheScreen();
  });

  test('leaves the star where it is on Cancel', async () => {
    await pressButtons('Cancel');

    expect((await app.getTrial(currentId)).isPreferred).toBe(true);
  });

  test('plays a haptic tick on Replace', async () => {
    await pressButtons('Replace');

    expect(app.haptics.playTick).toHaveBeenCalledTimes(1);
  });
});

describe('changing the food of a preferred trial', () => {
  let wingsId;
  let tofuId;

  async function renameTofu(food) {
    await fillInputs({ Food: food });
    await pressButtons('Save');
  }

  beforeEach(async () => {
    wingsId = await app.addPreferred({ food: 'Wings' });
    tofuId = await app.addPreferred({ food: 'Tofu' });
    await app.launch();
    await pressButtons(/^Tofu/, 'Edit');
  });

  test.each(['Tempeh', 'TOFU'])(
    'to %s keeps its star without asking',
    async food => {
      await renameTofu(food);

      expect(await app.getTrial(tofuId)).toMatchObject({
        food,
        isPreferred: true,
      });
    },
  );

  test('takes the star of the new food on Replace', async () => {
    await renameTofu('Wings');

    await pressButtons('Replace');

    expect(getButton('Unmark preferred')).toBeOnTheScreen();
    expect((await app.getTrial(wingsId)).isPreferred).toBe(false);
  });

  test('saves the edit and unmarks this trial on "Keep current"', async () => {
    await renameTofu('Wings');

    await pressButtons('Keep current');

    expect(await app.getTrial(tofuId)).toMatchObject({
      food: 'Wings',
      isPreferred: false,
    });
    expect((await app.getTrial(wingsId)).isPreferred).toBe(true);
  });

  test('shows a failed write inside the dialog', async () => {
    await renameTofu('Wings');
    app.failures.write = true;

    await pressButtons('Replace');

    expect(
      screen.getByRole('alert', { name: /your entry is still here/ }),
    ).toBeOnTheScreen();
  });
});
