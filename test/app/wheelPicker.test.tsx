import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, pressButtons } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

beforeEach(async () => {
  await app.launch();
  await pressButtons('Custom trial');
});

async function turnWheel(newValue, newIndex) {
  await pressButtons(/^Basket load/);
  fireEvent(screen.getByTestId('Basket load picker'), 'change', {
    nativeEvent: { newValue, newIndex },
  });
}

test('commits the visible item on Done although the wheel did not move', async () => {
  await pressButtons(/^Basket load/, 'Done');

  expect(getButton('Basket load, Single layer')).toBeOnTheScreen();
});

test('commits the item that the wheel was turned to', async () => {
  await turnWheel('crowded', 2);

  await pressButtons('Done');

  expect(getButton('Basket load, Crowded')).toBeOnTheScreen();
});

test('keeps the field unchanged on Cancel', async () => {
  await turnWheel('crowded', 2);

  await pressButtons('Cancel');

  expect(getButton('Basket load, Choose')).toBeOnTheScreen();
});
