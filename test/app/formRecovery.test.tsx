import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  changeAppState,
  chooseAllScores,
  fill,
  fillRequiredFields,
  getInput,
  getRadio,
  press,
  queryButton,
  queryHeading,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

async function startNewTrial() {
  await app.launch();
  await press('Custom trial');
  await fill({ Food: 'Wings', Temperature: '18' });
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
    await press('Continue');

    expect(getInput('Food')).toHaveDisplayValue('Wings');
    expect(getInput('Temperature')).toHaveDisplayValue('18');
  });

  test('the restored form asks before it is left', async () => {
    await press('Continue', 'Back');

    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('Discard on the list deletes the snapshot', async () => {
    await press('Discard');

    expect(queryButton('Continue')).toBeNull();
    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('opening the form offers to continue', async () => {
    await press('Custom trial', 'Continue');

    expect(getInput('Food')).toHaveDisplayValue('Wings');
  });

  test('opening the form offers to start blank', async () => {
    await press('Custom trial', 'Discard');

    expect(getInput('Food')).toHaveDisplayValue('');
    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('an unanswered offer survives another end of the app', async () => {
    await press('Custom trial');
    await changeAppState('background');

    await app.relaunch();

    expect(screen.getByText('Unsaved trial')).toBeOnTheScreen();
  });

  test('undoing the restored input removes the banner', async () => {
    await press('Continue');
    await fill({ Food: '', Temperature: '' });

    await press('Back');

    expect(queryButton('Continue')).toBeNull();
  });

  test('saving the restored form removes the banner', async () => {
    await press('Continue');
    await fillRequiredFields();

    await press('Save as draft', 'Back');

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

    await press('Save as draft');

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('is deleted when the changes are discarded', async () => {
    await startNewTrial();

    await press('Back', 'Discard');

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('is deleted when the changes are undone', async () => {
    await startNewTrial();

    await fill({ Food: '', Temperature: '' });

    expect(await app.snapshots.findNewestSnapshot()).toBeNull();
  });

  test('is deleted when the changes are undone just before leaving', async () => {
    await startNewTrial();
    await act(async () => fireEvent.changeText(getInput('Food'), ''));
    await act(async () => fireEvent.changeText(getInput('Temperature'), ''));

    await press('Back');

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
    await press('Prompts', 'Frozen fries');
    await fill({ Temperature: '200', Minutes: '12' });
    await app.relaunch();

    await press('Custom trial', 'Continue', 'Save as draft');

    expect(await app.listTrials()).toMatchObject([
      { food: 'Frozen fries', promptId: 'frz-01' },
    ]);
  });
});

describe('forms of a stored trial', () => {
  beforeEach(async () => {
    await app.addDraft();
    await app.launch();
    await press(/^Wings/, 'Complete');
    await chooseAllScores();
    await app.relaunch();
  });

  test('a continued Complete form saves to the Detail of its trial', async () => {
    await press('Continue', 'Complete');

    expect(screen.getByText('4.7')).toBeOnTheScreen();
  });

  test('a new trial does not overwrite the snapshot of another form', async () => {
    await press('New trial');
    await fill({ Food: 'Tofu' });
    await app.relaunch();

    await press('Discard', 'Continue');

    expect(getRadio('Browning 5')).toBeChecked();
  });

  test('deleting the trial removes its banner', async () => {
    await press(/^Wings/, 'Delete', 'Delete trial');

    expect(queryButton('Continue')).toBeNull();
  });
});
