import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  getButton,
  listNames,
  pressButtons,
  waitForIdle,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

async function addChain() {
  const rootId = await app.addCompleted(
    { temperatureValue: 200 },
    { browning: 5 },
  );
  const middleId = await app.addClone(rootId, { temperatureValue: 190 });
  await app.addClone(middleId, { temperatureValue: 180 });
  return { rootId, middleId };
}

describe('the strip on Detail', () => {
  test('links to the parent', async () => {
    await addChain();
    await app.launch();
    await pressButtons(/^Wings, 190/);

    fireEvent.press(screen.getByRole('link', { name: /^From Wings/ }));
    await waitForIdle();

    expect(screen.getByText('200 °C')).toBeOnTheScreen();
  });

  test('counts the children', async () => {
    const { rootId } = await addChain();
    await app.addClone(rootId, { temperatureValue: 210 });
    await app.launch();

    await pressButtons(/^Wings, 200/);

    expect(screen.getByText('2 clones')).toBeOnTheScreen();
  });

  test('shows the marker of a deleted parent', async () => {
    const { rootId } = await addChain();
    await app.trials.deleteTrial(rootId);
    await app.launch();

    await pressButtons(/^Wings, 190/);

    expect(screen.getByText('earlier trial deleted')).toBeOnTheScreen();
  });
});

describe('the tree', () => {
  beforeEach(async () => {
    const { middleId } = await addChain();
    await app.addClone(middleId);
    await app.launch();
    await pressButtons(/^Wings, 180/, 'View lineage');
  });

  test('marks the current trial in words', () => {
    expect(getButton(/^This trial, Wings, 180/)).toHaveTextContent(
      /This trial/,
    );
  });

  test('shows the average of a completed trial', () => {
    expect(within(getButton(/^Wings, 200/)).getByText('4.3')).toBeOnTheScreen();
  });

  test('lists the changes from each parent', () => {
    expect(screen.getByText('Temp 200→190 °C')).toBeOnTheScreen();
    expect(screen.getByText('Temp 190→180 °C')).toBeOnTheScreen();
  });

  test('reads "Same setup" for an unchanged clone', () => {
    expect(screen.getByText('Same setup')).toBeOnTheScreen();
  });

  test('opens the Detail of a tapped node', async () => {
    await pressButtons(/^Wings, 200/);

    expect(screen.getByText('Original trial')).toBeOnTheScreen();
  });

  test('updates when another member is deleted', async () => {
    await pressButtons(/^Wings, 200/, 'Delete', 'Delete trial');

    expect(listNames('lineage-node')).toHaveLength(3);
  });
});

test('a long lineage mounts the current trial and only the rows near it', async () => {
  let trialId = await app.addDraft();
  for (let index = 1; index < 200; index++) {
    trialId = await app.trials.cloneTrial(trialId);
  }
  await app.addClone(trialId, { temperatureValue: 180 });
  await app.launch();

  await pressButtons(/^Wings, 180/, 'View lineage');

  expect(getButton(/^This trial/)).toBeOnTheScreen();
  expect(listNames('lineage-node').length).toBeLessThan(30);
});
