import * as textBoxModule from '../../components/TextBox';
import * as trialCardModule from '../../components/trials/TrialCard';
import * as pickerRowModule from '../../screens/trialForm/picker/PickerRow';
import {
  fillInputs,
  longPressButton,
  pressButtons,
} from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

const textBoxSpy = jest.spyOn(textBoxModule, 'default');
const pickerRowSpy = jest.spyOn(pickerRowModule, 'default');
const trialCardSpy = jest.spyOn(trialCardModule, 'default');

async function listFieldsRenderedByTyping(values) {
  textBoxSpy.mockClear();
  pickerRowSpy.mockClear();
  await fillInputs(values);
  const calls = [...textBoxSpy.mock.calls, ...pickerRowSpy.mock.calls];
  return [...new Set(calls.map(([props]) => props.label))];
}

beforeEach(async () => {
  await app.addDraft({ food: 'Tofu' });
  await app.addCompleted({ food: 'Wings' });
  await app.launch();
});

test.each([
  { form: 'a new trial', path: ['New trial'], label: 'Food' },
  { form: 'a clone', path: [/^Wings/, 'Clone'], label: 'Temperature' },
  { form: 'a result', path: [/^Wings/, 'Edit result'], label: 'Notes' },
  {
    form: 'an invalid trial',
    path: ['New trial', 'Save as draft'],
    label: 'Food',
  },
  { form: 'a prompt', path: ['Prompts', 'Edit Wings'], label: 'Title' },
])(
  'a keystroke in the form of $form re-renders no other field',
  async ({ path, label }) => {
    await pressButtons(...path);

    expect(await listFieldsRenderedByTyping({ [label]: '1' })).toEqual([label]);
  },
);

test('picking a card re-renders no unpicked card', async () => {
  trialCardSpy.mockClear();

  await longPressButton(/^Wings/);

  expect(trialCardSpy.mock.calls.map(([props]) => props.trial.food)).toEqual([
    'Wings',
  ]);
});
