import { screen } from '@testing-library/react-native';
import {
  listCardFoods,
  pressButtons,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

test('the confirmation says what happens to the clones and the star', async () => {
  const trialId = await app.addPreferred();
  await app.addClone(trialId, { temperatureValue: 190 });
  await app.launch();

  await pressButtons(/^Wings, 200/, 'Delete');

  expect(
    screen.getByText(/1 clone will stay.*Wings will have no preferred trial/),
  ).toBeOnTheScreen();
});

test('Cancel keeps the trial', async () => {
  await app.addDraft();
  await app.launch();

  await pressButtons(/^Wings/, 'Delete', 'Cancel');

  expect(await app.listTrials()).toHaveLength(1);
});

test('deleting the last trial returns to the empty list without a warning', async () => {
  await app.addDraft();
  await app.launch();

  await pressButtons(/^Wings/, 'Delete', 'Delete trial');

  expect(queryHeading('No trials yet')).toBeOnTheScreen();
  expect(screen.queryByText('Trial no longer exists')).toBeNull();
});

test('an earlier screen of the deleted trial returns to the list', async () => {
  const parentId = await app.addDraft();
  await app.addClone(parentId, { temperatureValue: 190 });
  await app.launch();
  await pressButtons(
    /^Wings, 200/,
    'View lineage',
    /^Wings, 190/,
    'View lineage',
  );
  await pressButtons(/^Wings, 200/, 'Delete', 'Delete trial');

  await pressButtons('Back', 'Back');

  expect(screen.getByText('Trial no longer exists')).toBeOnTheScreen();
  expect(listCardFoods()).toEqual(['Wings']);
});
