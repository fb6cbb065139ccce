import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  selectAllScores,
  fillInputs,
  fillRequiredFields,
  getButton,
  getInput,
  getRadio,
  listCardFoods,
  pressButtons,
  queryHeading,
  waitForIdle,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const SAVE_FAILED = "Couldn't save — your entry is still here";

const FORMS = [
  { name: 'new trial form', path: ['New trial'], label: 'Food' },
  { name: 'edit form', path: [/^Wings/, 'Edit'], label: 'Food' },
  { name: 'Complete form', path: [/^Tofu/, 'Complete'], label: 'Notes' },
  { name: 'Edit result form', path: [/^Wings/, 'Edit result'], label: 'Notes' },
  { name: 'prompt editor', path: ['Prompts', 'Edit Wings'], label: 'Title' },
];

beforeEach(async () => {
  await app.addCompleted({ food: 'Wings' });
  await app.addDraft({ food: 'Tofu' });
  await app.launch();
});

describe.each(FORMS)('leaving the $name', ({ path, label }) => {
  test('is immediate when nothing changed', async () => {
    await pressButtons(...path, 'Back');

    expect(screen.queryByLabelText(label)).toBeNull();
  });

  test('keeps the changes on "Keep editing"', async () => {
    await pressButtons(...path);
    await fillInputs({ [label]: 'Changed' });

    await pressButtons('Back', 'Keep editing');

    expect(getInput(label)).toHaveDisplayValue('Changed');
  });

  test('drops the changes on "Discard"', async () => {
    await pressButtons(...path);
    await fillInputs({ [label]: 'Changed' });

    await pressButtons('Back', 'Discard');

    expect(screen.queryByLabelText(label)).toBeNull();
    expect(screen.queryByText('Changed')).toBeNull();
  });
});

test('the iOS swipe back asks before discarding', async () => {
  await pressButtons('New trial');
  await fillInputs({ Food: 'Changed' });

  const [nativeScreen] = screen.UNSAFE_getAllByProps({
    preventNativeDismiss: true,
  });
  fireEvent(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

describe('repeated taps', () => {
  /** Taps twice at once, then again as soon as the write has resolved. */
  async function tapRepeatedly(name) {
    const button = getButton(name);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
      await jest.advanceTimersByTimeAsync(0);
      fireEvent.press(button);
    });
    await waitForIdle();
  }

  test('on Save create one trial and open one Detail', async () => {
    await pressButtons('New trial');
    await fillRequiredFields({ Food: 'Salmon' });

    await tapRepeatedly('Save as draft');
    await pressButtons('Back');

    expect(listCardFoods()).toEqual(['Salmon', 'Tofu', 'Wings']);
  });

  test('on Complete go back one screen', async () => {
    await pressButtons(/^Tofu/, 'Complete');
    await selectAllScores();

    await tapRepeatedly('Complete');

    expect(getButton('Edit result')).toBeOnTheScreen();
  });

  test('on Clone create one draft', async () => {
    await pressButtons(/^Wings/);

    await tapRepeatedly('Clone');

    expect(await app.listTrials()).toHaveLength(3);
  });

  test('on Delete go back one screen', async () => {
    await pressButtons(/^Wings/, 'Clone', 'Save as draft', 'View lineage');
    await pressButtons(/^Wings,/, 'Delete');

    await tapRepeatedly('Delete trial');

    expect(queryHeading('Lineage')).toBeOnTheScreen();
  });

  test('do not reach the button that the next screen has in the same position', async () => {
    await pressButtons(/^Tofu/, 'Complete');
    await selectAllScores();
    fireEvent.press(getButton('Complete'));
    await act(() => jest.advanceTimersByTimeAsync(50));

    await pressButtons('Clone');

    expect(await app.listTrials()).toHaveLength(2);
  });
});

describe('a failed write', () => {
  async function failToSaveNewTrial() {
    await pressButtons('New trial');
    await fillRequiredFields({ Food: 'Salmon' });
    app.failures.write = true;
    await pressButtons('Save as draft');
  }

  test('shows the message and keeps the form', async () => {
    await failToSaveNewTrial();

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(getInput('Food')).toHaveDisplayValue('Salmon');
  });

  test('is announced to screen readers', async () => {
    await failToSaveNewTrial();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      SAVE_FAILED,
    );
  });

  test('can be retried', async () => {
    await failToSaveNewTrial();
    app.failures.write = false;

    await pressButtons('Save as draft', 'Back');

    expect(listCardFoods()).toEqual(['Salmon', 'Tofu', 'Wings']);
  });

  test('does not trap the cook in the form', async () => {
    await failToSaveNewTrial();

    await pressButtons('Back', 'Discard');

    expect(queryHeading('Trials')).toBeOnTheScreen();
  });

  test('keeps the chosen scores', async () => {
    await pressButtons(/^Tofu/, 'Complete');
    await selectAllScores();
    app.failures.write = true;

    await pressButtons('Complete');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(getRadio('Browning 5')).toBeChecked();
  });

  test.each(['Clone', 'Mark preferred'])(
    'from "%s" shows a message and changes nothing',
    async name => {
      const trialsBefore = await app.listTrials();
      await pressButtons(/^Wings/);
      app.failures.write = true;

      await pressButtons(name);

      expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
      expect(await app.listTrials()).toEqual(trialsBefore);
    },
  );

  test('from a dialog shows its error inside the dialog', async () => {
    await pressButtons(/^Wings/, 'Delete');
    app.failures.write = true;

    await pressButtons('Delete trial');

    expect(
      screen.getByRole('alert', { name: /nothing was changed/ }),
    ).toBeOnTheScreen();
    expect(getButton('Delete trial')).toBeOnTheScreen();
  });
});
