import { onlineManager } from '@tanstack/react-query';
import { screen, within } from '@testing-library/react-native';
import {
  selectRadios,
  selectAllScores,
  fillInputs,
  fillRequiredFields,
  getButton,
  getInput,
  getRadio,
  listNames,
  longPressButton,
  pressButtons,
  queryButton,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

afterEach(() => onlineManager.setOnline(true));

test('1. Fresh install shows an empty app', async () => {
  await app.launch();
  expect(screen.getByText('No trials yet')).toBeOnTheScreen();

  await pressButtons('Start from a prompt');

  expect(screen.getAllByTestId('prompt')).toHaveLength(24);
  for (const category of [
    'Frozen favorites',
    'Vegetables',
    'Proteins',
    'Reheating',
    'Baking',
  ]) {
    expect(queryHeading(category)).toBeOnTheScreen();
  }
});

test('2. A prompt never fills in numbers', async () => {
  await app.launch();

  await pressButtons('Prompts', 'Frozen fries');

  expect(getInput('Food')).toHaveDisplayValue('Frozen fries');
  expect(getInput('Temperature')).toHaveDisplayValue('');
  expect(getInput('Minutes')).toHaveDisplayValue('');
  expect(getInput('Seconds')).toHaveDisplayValue('');
});

test('3. Out-of-range temperatures are blocked', async () => {
  await app.launch();
  await pressButtons('Custom trial');
  await fillRequiredFields({ Temperature: '20' });

  await pressButtons('Save as draft');
  expect(screen.getByText('Enter 50 to 300 °C.')).toBeOnTheScreen();
  expect(await app.listTrials()).toEqual([]);

  await fillInputs({ Temperature: '200' });
  await pressButtons('Save as draft');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(screen.getByText('200 °C')).toBeOnTheScreen();
});

test('4. Completing needs all three scores', async () => {
  await app.addDraft();
  await app.launch();
  await pressButtons(/^Wings/, 'Complete');

  await selectRadios('Browning 4', 'Crispness 5');
  expect(getButton('Complete')).toBeDisabled();

  await selectRadios('Center texture 3');
  await pressButtons('Complete');
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('5. Preferred setup is replaced per food', async () => {
  await app.addPreferred({ temperatureValue: 210 });
  await app.addCompleted({ temperatureValue: 190 });
  await app.launch();

  await pressButtons(/^Wings, 190/, 'Mark preferred');
  expect(queryHeading('Replace preferred for Wings?')).toBeOnTheScreen();
  await pressButtons('Replace', 'Back');

  const starredCards = listNames('trial-card').filter(name =>
    name.includes('Preferred'),
  );
  expect(starredCards).toEqual([expect.stringContaining('190 °C')]);
});

test('6. A draft cannot be preferred', async () => {
  await app.addDraft();
  await app.launch();

  await pressButtons(/^Wings/);

  expect(queryHeading('Wings')).toBeOnTheScreen();
  expect(queryButton('Mark preferred')).toBeNull();
});

test('7. Cloning copies setup and clears results', async () => {
  await app.addCompleted(
    {},
    { notes: 'Good skin', nextAdjustment: 'A little cooler' },
  );
  await app.launch();

  await pressButtons(/^Wings/, 'Clone');
  expect(getInput('Temperature')).toHaveDisplayValue('200');
  expect(getRadio('Unit °C')).toBeChecked();
  expect(screen.getByText('A little cooler')).toBeOnTheScreen();

  await pressButtons('Save as draft', 'Complete');
  expect(screen.getAllByText('Not scored')).toHaveLength(3);
  expect(getInput('Notes')).toHaveDisplayValue('');
});

test('8. Compare shows differences across units', async () => {
  await app.addDraft({ temperatureValue: 200, durationSec: 720 });
  await app.addDraft({ temperatureValue: 190, durationSec: 870 });
  await app.launch();

  await longPressButton(/^Wings, 200/);
  await pressButtons(/^Wings, 190/, 'Compare');

  const temperatureRow = screen.getByLabelText(/^Temp:/);
  const durationRow = screen.getByLabelText(/^Duration:/);
  expect(within(temperatureRow).getByText('−10 °C')).toBeOnTheScreen();
  expect(within(durationRow).getByText('+2:30')).toBeOnTheScreen();
  const highlight = { backgroundColor: '#fcebe0' };
  expect(temperatureRow).toHaveStyle(highlight);
  expect(durationRow).toHaveStyle(highlight);
});

test('9. Lineage survives a deleted middle trial', async () => {
  const rootId = await app.addDraft({ temperatureValue: 200 });
  const middleId = await app.addClone(rootId, { temperatureValue: 195 });
  await app.addClone(middleId, { temperatureValue: 190 });
  await app.launch();

  await pressButtons(/^Wings, 195/, 'Delete', 'Delete trial');
  await pressButtons(/^Wings, 190/, 'View lineage');

  expect(listNames('lineage-node')).toEqual([
    expect.stringMatching(/^Wings, 200 °C/),
    expect.stringMatching(/^This trial.*From 200 °C/),
  ]);
  expect(screen.getByText('earlier trial deleted')).toBeOnTheScreen();
});

test('10. Prompt edits can be restored', async () => {
  await app.launch();
  await pressButtons('Prompts', 'Edit Frozen fries');
  await fillInputs({ Title: 'Curly fries' });
  await pressButtons('Save');

  await pressButtons('Edit Curly fries', 'Restore original');
  expect(getInput('Title')).toHaveDisplayValue('Frozen fries');

  await pressButtons('Back');
  expect(getButton('Frozen fries')).toBeOnTheScreen();
});

test('11. Reset all data empties the app', async () => {
  for (let index = 0; index < 5; index++) {
    await app.addDraft();
  }
  await app.prompts.updatePrompt('frz-01', { title: 'Curly fries', hint: '' });
  await app.launch();

  await pressButtons('Settings', 'Reset all data', 'Continue');
  await fillInputs({ 'Type RESET to confirm': 'RESET' });
  await pressButtons('Reset');

  expect(screen.getByText('No trials yet')).toBeOnTheScreen();
  await pressButtons('Prompts');
  expect(getButton('Frozen fries')).toBeOnTheScreen();
});

test('12. The app works in airplane mode', async () => {
  onlineManager.setOnline(false);
  await app.addDraft({ food: 'Tofu' });
  await app.launch();

  await pressButtons('New trial');
  await fillRequiredFields();
  await pressButtons('Save as draft', 'Complete');
  await selectAllScores();
  await pressButtons('Complete', 'Compare with…', /^Tofu/);

  expect(
    screen.getByLabelText('Food: A Tofu, B Wings, different'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Browning: A not noted, B 5, different'),
  ).toBeOnTheScreen();
});
