import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { isCompiledClass } from '../support/compiledStyles';
import {
  fillInputs,
  getButton,
  longPressButton,
  pressButtons,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const PREFERRED_CARD = /^Wings, 200/;
const DRAFT_CARD = /^Wings, 190/;

/** The buttons that lead from the list to each screen and dialog. */
const PATHS = {
  list: [],
  'new trial with errors': ['New trial', 'Save as draft'],
  picker: ['New trial', /^Basket load/],
  'edit trial': [DRAFT_CARD, 'Edit'],
  'keep draft dialog': [PREFERRED_CARD, 'Clone', 'Back'],
  'draft detail': [DRAFT_CARD],
  'completed detail': [PREFERRED_CARD],
  'delete dialog': [PREFERRED_CARD, 'Delete'],
  complete: [DRAFT_CARD, 'Complete'],
  'compare picker': [DRAFT_CARD, 'Compare with…'],
  compare: [DRAFT_CARD, 'Compare with…', PREFERRED_CARD],
  lineage: [DRAFT_CARD, 'View lineage'],
  prompts: ['Prompts'],
  'prompt editor': ['Prompts', 'Edit Wings'],
  settings: ['Settings'],
  'reset dialog': ['Settings', 'Reset all data', 'Continue'],
};

function listUncompiledClasses() {
  const classNames = screen.UNSAFE_root.findAll(() => true)
    .flatMap(({ props }) => [props.className, props.contentContainerClassName])
    .filter(value => typeof value === 'string')
    .flatMap(value => value.split(' '));
  // Lucide gives its SVG elements class names of its own.
  return [...new Set(classNames)].filter(
    name => name !== '' && !name.startsWith('lucide') && !isCompiledClass(name),
  );
}

function isVisibleControl(element) {
  const { accessible, onClick, testOnly_onPress } = element.props;
  return (
    typeof element.type === 'string' &&
    accessible &&
    (onClick || testOnly_onPress) &&
    !isHiddenFromAccessibility(element)
  );
}

function listControlsWithoutRoleOrName() {
  const namedControls = screen.queryAllByRole(/button|radio|checkbox|link/, {
    name: /\w/,
  });
  return screen.root
    .findAll(isVisibleControl)
    .filter(control => !namedControls.includes(control))
    .map(({ props }) => ({ role: props.role, name: props.accessibilityLabel }));
}

function expectPhoneReadyScreen() {
  expect(listUncompiledClasses()).toEqual([]);
  expect(listControlsWithoutRoleOrName()).toEqual([]);
}

describe('with trials', () => {
  beforeEach(async () => {
    const rootId = await app.addPreferred();
    const deletedId = await app.addClone(rootId);
    await app.addClone(deletedId, { temperatureValue: 180 });
    await app.addClone(rootId, { temperatureValue: 190, preheat: true });
    await app.trials.deleteTrial(deletedId);
    await app.launch();
  });

  test.each(Object.entries(PATHS))(
    '%s has compiled styles and named controls',
    async (_name, path) => {
      await pressButtons(...path);

      expectPhoneReadyScreen();
    },
  );

  test('selection has compiled styles and named controls', async () => {
    await longPressButton(DRAFT_CARD);

    expectPhoneReadyScreen();
  });

  test('the recovery banner has compiled styles and named controls', async () => {
    await pressButtons('New trial');
    await fillInputs({ Food: 'Tofu' });
    await app.relaunch();

    expectPhoneReadyScreen();
  });

  test('classes resolve to the design tokens', () => {
    expect(getButton('New trial')).toHaveStyle({
      backgroundColor: '#b4451a',
      minHeight: 52,
      paddingLeft: 20,
    });
  });

  test('classes follow the dark color scheme', () => {
    act(() => colorScheme.set('dark'));

    expect(getButton('New trial')).toHaveStyle({ backgroundColor: '#f08e5c' });
  });
});

test('the empty list has compiled styles and named controls', async () => {
  await app.launch();

  expectPhoneReadyScreen();
});

test.each(['open', 'read'])(
  'the %s error has compiled styles and named controls',
  async operation => {
    app.failures[operation] = true;
    await app.launch();

    expectPhoneReadyScreen();
  },
);
