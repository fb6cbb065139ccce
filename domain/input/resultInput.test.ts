import { buildResult, buildTrial } from '../../test/factories';
import { parseForm } from './parsing';
import { createResultInput, RESULT_PARSERS } from './resultInput';

describe('the result form', () => {
  test.each(['browning', 'crispness', 'centerTexture'])('needs %s', key => {
    const { errors } = parseForm(RESULT_PARSERS, buildResult({ [key]: null }));

    expect(errors).toEqual({ [key]: 'Pick a score.' });
  });

  test('parses back to the result of a completed trial', () => {
    const result = buildResult({
      browning: 1,
      crispness: 5,
      notes: 'Pale',
      nextAdjustment: 'Longer',
    });
    const input = createResultInput(buildTrial(result));

    expect(parseForm(RESULT_PARSERS, input)).toEqual({
      output: result,
      errors: {},
    });
  });
});
