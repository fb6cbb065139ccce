import { buildSetup } from '../../test/factories';
import { parseForm } from './parsing';
import {
  createBlankSetupInput,
  createSetupInput,
  SETUP_PARSERS,
} from './setupInput';

describe('a blank trial form', () => {
  test('has no cooking value and uses the given unit', () => {
    expect(createBlankSetupInput('F')).toMatchObject({
      temperature: { text: '', unit: 'F' },
      duration: { minutes: '', seconds: '' },
      startingState: null,
      preheat: { isEnabled: false, minutes: '' },
      basketLoad: null,
      midpointAction: 'none',
    });
  });

  test('takes only the food and the source note from a prompt', () => {
    const prompt = { id: 'frz-01', title: 'Fries 200', hint: '12 minutes' };

    expect(createBlankSetupInput('C', prompt)).toEqual({
      ...createBlankSetupInput('C'),
      food: 'Fries 200',
      sourceNote: '12 minutes',
      promptId: 'frz-01',
    });
  });

  test('reports an error for each required field', () => {
    const { errors } = parseForm(SETUP_PARSERS, createBlankSetupInput('C'));

    expect(Object.keys(errors)).toEqual(['food', 'temperature', 'duration']);
  });

  test('stores an unpicked starting state and basket load as other', () => {
    const { output } = parseForm(SETUP_PARSERS, createBlankSetupInput('C'));

    expect(output).toMatchObject({
      startingState: 'other',
      basketLoad: 'other',
    });
  });
});

describe('the form of a saved trial', () => {
  test.each([
    { temperatureValue: 392.5, temperatureUnit: 'F' },
    { durationSec: 45 },
    { durationSec: 5405 },
    { preheat: true, preheatMin: 0 },
    { preheat: true, preheatMin: null },
    { startingState: 'frozen', basketLoad: 'crowded', midpointAction: 'flip' },
    { applianceLabel: 'a', sourceNote: 'b', amount: 'c', midpointNote: 'd' },
  ])('parses back to the same setup with %j', overrides => {
    const setup = { ...buildSetup(overrides), promptId: 'pro-01' };

    expect(parseForm(SETUP_PARSERS, createSetupInput(setup))).toEqual({
      output: setup,
      errors: {},
    });
  });
});
