import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  changeAppState,
  selectAllScores,
  fillInputs,
  fillRequiredFields,
  getInput,
  getRadio,
  pressButtons,
  queryButton,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

async function startNewTrial() {
  await app.launch();
  await pressButtons('Custom trial');
  await fillInputs({ Food: 'Wings', Temperature: '18' });
}

describe('after the app ended with a new trial unsaved', () => {
  beforeEach(async () => {
    await startNewTrial();
    await app.relaunch();
  });

  test('the snapshot is not a trial', () => {
    expect(queryHeading('No trials yet')).toBeOnTheScreen();
  });

  test('Continue on the list restores the input as typed', async () => {
    await pressButtons('Continue');

    expect(getInput('Food')).toHaveDisplayValue('Wings');
    expect(getInput('Temperature')).toHaveDisplayValue('18');
  });

  test('the restored form asks before it is left', async () => {
    await pressButtons('Continue', 'Back');

    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('Discard on the list deletes the snapshot', async () => {
    await pressButtons('Discard');

    expect(queryButton('Continue')).toBeNull();
    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('opening the form offers to continue', async () => {
    await pressButtons('Custom trial', 'Continue');

    expect(getInput('Food')).toHaveDisplayValue('Wings');
  });

  test('opening the form offers to start blank', async () => {
    await pressButtons('Custom trial', 'Discard');

    expect(getInput('Food')).toHaveDisplayValue('');
    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('an unanswered offer survives another end of the app', async () => {
    await pressButtons('Custom trial');
    await changeAppState('background');

    await app.relaunch();

    expect(screen.getByText('Unsaved trial')).toBeOnTheScreen();
  });

  test('undoing the restored input removes the banner', async () => {
    await pressButtons('Continue');
    await fillInputs({ Food: '', Temperature: '' });

    await pressButtons('Back');

    expect(queryButton('Continue')).toBeNull();
  });

  test('saving the restored form removes the banner', async () => {
    await pressButtons('Continue');
    await fillRequiredFields();

    await pressButtons('Save as draft', 'Back');

    expect(queryButton('Continue')).toBeNull();
  });
});

describe('the snapshot', () => {
  test('is written at once when the app goes to the background', async () => {
    await startNewTrial();
    await act(async () => fireEvent.changeText(getInput('Food'), 'Hot wings'));

    await changeAppState('background');

    expect(await app.snapshots.findNewestSnapshot()).toMatchObject({
      food: 'Hot wings',
    });
  });

  test('does not reappear from a write that was pending at Save', async () => {
    await startNewTrial();
    await fillRequiredFields();
    await act(async () => fireEvent.changeText(getInput('Amount'), '500 g'));

    await pressButtons('Save as draft');

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('is deleted when the changes are discarded', async () => {
    await startNewTrial();

    await pressButtons('Back', 'Discard');

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('is deleted when the changes are undone', async () => {
    await startNewTrial();

    await fillInputs({ Food: '', Temperature: '' });

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('is deleted when the changes are undone just before leaving', async () => {
    await startNewTrial();
    await act(async () => fireEvent.changeText(getInput('Food'), ''));
    await act(async () => fireEvent.changeText(getInput('Temperature'), ''));

    await pressButtons('Back');

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('does not interrupt typing when its write fails', async () => {
    app.failures.write = true;

    await startNewTrial();

    expect(getInput('Food')).toHaveDisplayValue('Wings');
    expect(screen.queryByText(/Couldn't save|didn’t work/)).toBeNull();
  });

  test('keeps the prompt that the trial was started from', async () => {
    await app.launch();
    await pressButtons('Prompts', 'Frozen fries');
    await fillInputs({ Temperature: '200', Minutes: '12' });
    await app.relaunch();

    await pressButtons('Custom trial', 'Continue', 'Save as draft');

    expect(await app.listTrials()).toMatchObject([
      { food: 'Frozen fries', promptId: 'frz-01' },
    ]);
  });
});

describe('forms of a stored trial', () => {
  beforeEach(async () => {
    await app.addDraft();
    await app.launch();
    await pressButtons(/^Wings/, 'Complete');
    await selectAllScores();
    await app.relaunch();
  });

  test('a continued Complete form saves to the Detail of its trial', async () => {
    await pressButtons('Continue', 'Complete');

    expect(screen.getByText('4.7')).toBeOnTheScreen();
  });

  test('a new trial does not overwrite the snapshot of another form', async () => {
    await pressButtons('New trial');
    await fillInputs({ Food: 'Tofu' });
    await app.relaunch();

    await pressButtons('Discard', 'Continue');

    expect(getRadio('Browning 5')).toBeChecked();
  });

  test('deleting the trial removes its banner', async () => {
    await pressButtons(/^Wings/, 'Delete', 'Delete trial');

    expect(queryButton('Continue')).toBeNull();
  });
});
