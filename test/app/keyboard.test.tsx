import { screen } from '@testing-library/react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { getInput, pressButtons, queryButton } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

async function openForm({ isKeyboardVisible }) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select => select({ isVisible: isKeyboardVisible }));
  await app.launch();
  await pressButtons('Custom trial');
}

test.each([
  ['Next field', 'next'],
  ['Previous field', 'prev'],
])('"%s" moves the focus', async (name, direction) => {
  await openForm({ isKeyboardVisible: true });

  await pressButtons(name);

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith(direction);
});

test('"Hide keyboard" dismisses the keyboard', async () => {
  await openForm({ isKeyboardVisible: true });

  await pressButtons('Hide keyboard');

  expect(KeyboardController.dismiss).toHaveBeenCalled();
});

test('the keyboard controls are absent while the keyboard is closed', async () => {
  await openForm({ isKeyboardVisible: false });

  expect(queryButton('Hide keyboard')).toBeNull();
});

test.each([true, false])(
  'the guidance line is present when isKeyboardVisible is %s',
  async isKeyboardVisible => {
    await openForm({ isKeyboardVisible });

    expect(screen.getByText(/packaging.*guidance.*doneness/)).toBeOnTheScreen();
  },
);

test('each number field opens a keypad with the characters it needs', async () => {
  await openForm({ isKeyboardVisible: false });

  expect(getInput('Temperature')).toHaveProp('inputMode', 'decimal');
  expect(getInput('Minutes')).toHaveProp('inputMode', 'numeric');
  expect(getInput('Seconds')).toHaveProp('inputMode', 'numeric');
});
