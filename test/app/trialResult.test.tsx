import { screen } from '@testing-library/react-native';
import {
  selectRadios,
  selectAllScores,
  fillInputs,
  pressButtons,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

async function openCompleteForm() {
  await app.addDraft();
  await app.launch();
  await pressButtons(/^Wings/, 'Complete');
}

test.each([
  [1, 'Far off'],
  [2, 'Not there'],
  [3, 'Okay'],
  [4, 'Close'],
  [5, 'Just right'],
])('a score of %i reads "%s"', async (score, label) => {
  await openCompleteForm();

  await selectRadios(`Browning ${score}`);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('choosing a score plays a haptic tick', async () => {
  await openCompleteForm();

  await selectRadios('Browning 4');

  expect(app.haptics.playTick).toHaveBeenCalledTimes(1);
});

test('the footer names the missing scores', async () => {
  await openCompleteForm();

  await selectRadios('Browning 4');

  expect(
    screen.getByText('Score crispness and center texture to finish'),
  ).toBeOnTheScreen();
});

test('Detail shows the average, the notes and the next adjustment', async () => {
  await openCompleteForm();
  await selectAllScores();
  await fillInputs({ Notes: 'Great skin', 'Next adjustment': 'Cooler' });

  await pressButtons('Complete');

  expect(screen.getByText('4.7')).toBeOnTheScreen();
  expect(screen.getByText('Great skin')).toBeOnTheScreen();
  expect(screen.getByText('Cooler')).toBeOnTheScreen();
});

test('notes over the limit block completing', async () => {
  await openCompleteForm();
  await selectAllScores();
  await fillInputs({ Notes: 'x'.repeat(2001) });

  await pressButtons('Complete');

  expect(
    screen.getByRole('alert', { name: /2000 characters/ }),
  ).toBeOnTheScreen();
});

test('"Edit result" keeps the completion time, the status and the star', async () => {
  const trialId = await app.addPreferred();
  const { completedAt } = await app.getTrial(trialId);
  await app.launch();
  await pressButtons(/^Wings/, 'Edit result');
  await selectRadios('Browning 1');

  await pressButtons('Save');

  expect(await app.getTrial(trialId)).toMatchObject({
    browning: 1,
    completedAt,
    status: 'completed',
    isPreferred: true,
  });
});
