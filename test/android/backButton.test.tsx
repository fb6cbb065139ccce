import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { fillInputs, getButton, longPressButton, pressButtons, queryHeading, waitForIdle } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

/** Android sends Back to the open Modal if there is one, else to BackHandler. */
async function pressSystemBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
  act(() => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress', {})));
  await waitForIdle();
}

beforeEach(async () => {
  await app.addDraft();
  await app.launch();
});

test('closes a dialog and stays on its screen', async () => {
  await pressButtons(/^Wings/, 'Delete');

  await pressSystemBack();

  expect(queryHeading('Delete this trial?')).toBeNull();
  expect(getButton('Delete')).toBeOnTheScreen();
});

test('ends the selection', async () => {
  await longPressButton(/^Wings/);

  await pressSystemBack();

  expect(queryHeading('Trials')).toBeOnTheScreen();
});

test('closes the screen', async () => {
  await pressButtons('Settings');

  await pressSystemBack();

  expect(queryHeading('Trials')).toBeOnTheScreen();
});

test('asks before discarding a changed form', async () => {
  await pressButtons('New trial');
  await fillInputs({ Food: 'Tofu' });

  await pressSystemBack();

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

test('leaves a form that offers a snapshot, and keeps the snapshot', async () => {
  await pressButtons('New trial');
  await fillInputs({ Food: 'Tofu' });
  await app.relaunch();
  await pressButtons('New trial');

  await pressSystemBack();

  expect(screen.getByText('Unsaved trial')).toBeOnTheScreen();
});
