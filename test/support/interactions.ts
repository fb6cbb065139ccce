import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Name = string | RegExp;

const IDLE_STEP_MS = 100;
const IDLE_STEP_COUNT = 7;

/** Lets writes, reloads, the screen transition and the snapshot delay finish. */
export async function waitForIdle() {
  for (let step = 0; step < IDLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(IDLE_STEP_MS));
  }
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

export function getRadio(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getInput(label: string) {
  return screen.getByLabelText(label);
}

/** The accessible names of the elements with `testID`, with plain spaces. */
export function listNames(testID: string): string[] {
  return screen
    .queryAllByTestId(testID)
    .map(element => element.props.accessibilityLabel.replace(/\s/g, ' '));
}

export function listCardFoods(): string[] {
  return listNames('trial-card').map(name => name.split(',')[0]!);
}

/** Presses each named button in turn. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await waitForIdle();
  }
}

export async function longPressButton(name: Name) {
  fireEvent(getButton(name), 'longPress');
  await waitForIdle();
}

export async function selectRadios(...names: Name[]) {
  for (const name of names) {
    fireEvent.press(getRadio(name));
    await waitForIdle();
  }
}

/** Replaces the text of each labelled input. */
export async function fillInputs(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    await act(async () => fireEvent.changeText(getInput(label), text));
  }
  await waitForIdle();
}

export function fillRequiredFields(overrides: Record<string, string> = {}) {
  return fillInputs({
    Food: 'Wings',
    Temperature: '200',
    Minutes: '12',
    ...overrides,
  });
}

export function selectAllScores() {
  return selectRadios('Browning 5', 'Crispness 5', 'Center texture 4');
}

/** Calls the AppState listeners that are still subscribed. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([eventName, listener], index) => {
      if (
        eventName === 'change' &&
        results[index]!.value.remove.mock.calls.length === 0
      ) {
        listener(state);
      }
    });
  });
}
