
import { act, screen } from '@testing-library/react-native';
import { getButton, pressButtons, queryHeading } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

function getSpinner(label) {
  return screen.getByTestId(`${label} picker`, { includeHiddenElements: true });
}

function selectItem(label, position) {
  act(() => getSpinner(label).props.onSelect({ nativeEvent: { position } }));
}

beforeEach(async () => {
  await app.launch();
  await pressButtons('Custom trial');
});

test('pressing the row opens the spinner', async () => {
  const picker = screen.UNSAFE_getByProps({ testID: 'Basket load picker' });
const focusSpy = jest.spyOn(picker.instance, 'focus');

  await pressButtons(/^Basket load/);

  expect(focusSpy).toHaveBeenCalledTimes(1);
});

test('an unset field starts on a disabled "Choose" item', () => {
  const { items, selected } = getSpinner('Basket load').props;

  expect(items[selected]).toMatchObject({ label: 'Choose', enabled: false });
});

test('a field with a value has no "Choose" item', () => {
  expect(getSpinner('Midpoint action').props.items[0].label).toBe('None');
});

test('the first option of an unset field can be selected', () => {
  selectItem('Basket load', 1);

  expect(getButton('Basket load, Single layer')).toBeOnTheScreen();
});

test('an event for the "Choose" item leaves the form unchanged', async () => {
  selectItem('Basket load', 0);

  await pressButtons('Back');

  expect(queryHeading('No trials yet')).toBeOnTheScreen();
});
