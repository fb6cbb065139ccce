import fc from 'fast-check';
import { parseDuration } from '../../domain/input/durationInput';
import { parseForm } from '../../domain/input/parsing';
import { parsePreheat } from '../../domain/input/preheatInput';
import { createSetupInput, SETUP_PARSERS } from '../../domain/input/setupInput';
import { parseTemperature } from '../../domain/input/temperatureInput';
import { buildSetup } from '../factories';
import { openTestLog } from '../fixtures/testLog';
import { SEED, setupArbitrary } from './arbitraries';

fc.configureGlobal({ seed: SEED, numRuns: 2000 });

const anyText = fc.string({ unit: 'binary' });
const unitArbitrary = fc.constantFrom('C', 'F');
/** Mostly digits, so that many values are accepted and many nearly so. */
const numberText = fc.string({
  unit: fc.constantFrom(...'0011223456789.,-+ex :'),
  maxLength: 5,
});

test('no text makes a parser throw, and each rejection has a message', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, numberText), unitArbitrary, (text, unit) => {
      const results = [
        parseTemperature({ text, unit }),
        parseDuration({ minutes: text, seconds: '' }),
        parseDuration({ minutes: '', seconds: text }),
        parsePreheat({ isEnabled: true, minutes: text }),
        SETUP_PARSERS.food(text),
      ];
      expect(
        results.filter(result => !result.isValid && !result.message),
      ).toEqual([]);
    }),
  );
});

test('an accepted temperature is the number typed', () => {
  fc.assert(
    fc.property(numberText, unitArbitrary, (text, unit) => {
      const { isValid, value } = parseTemperature({ text, unit });
      fc.pre(isValid);
      expect(text).toMatch(/^ *\d+([.,]\d?)? *$/);
      expect(value.temperatureValue).toBe(Number(text.replace(',', '.')));
    }),
    { numRuns: 500 },
  );
});

test('an accepted duration is the minutes and seconds typed', () => {
  fc.assert(
    fc.property(numberText, numberText, (minutes, seconds) => {
      const { isValid, value } = parseDuration({ minutes, seconds });
      fc.pre(isValid);
      expect(minutes + seconds).toMatch(/^[\d ]+$/);
      expect(value.durationSec).toBe(Number(minutes) * 60 + Number(seconds));
    }),
    { numRuns: 500 },
  );
});

test('accepted preheat minutes are the number typed', () => {
  fc.assert(
    fc.property(numberText, minutes => {
      const { isValid, value } = parsePreheat({ isEnabled: true, minutes });
      fc.pre(isValid);
      expect(minutes).toMatch(/^ *\d* *$/);
      expect(value.preheatMin).toBe(minutes.trim() ? Number(minutes) : null);
    }),
    { numRuns: 500 },
  );
});

test.each([
  'arab',
  'arabext',
  'deva',
  'beng',
  'tamldec',
  'thai',
  'mymr',
  'fullwide',
])('a temperature in %s digits is the number typed', numberingSystem => {
  const { format } = new Intl.NumberFormat('en', { numberingSystem });
  fc.assert(
    fc.property(fc.integer({ min: 500, max: 3000 }), tenths => {
      const { value } = parseTemperature({
        text: format(tenths / 10),
        unit: 'C',
      });
      expect(value.temperatureValue).toBe(tenths / 10);
    }),
    { numRuns: 100 },
  );
});

test('saving an unchanged form keeps every value', () => {
  fc.assert(
    fc.property(setupArbitrary, setup => {
      const values = { ...setup, promptId: null };
      expect(parseForm(SETUP_PARSERS, createSetupInput(values)).output).toEqual(
        values,
      );
    }),
  );
});

test('any accepted food is stored as parsed and found by searching for it', async () => {
  const log = await openTestLog();
  const id = await log.createDraft();

  await fc.assert(
    fc.asyncProperty(anyText, async text => {
      const { isValid, value } = SETUP_PARSERS.food(text);
      fc.pre(isValid);
      await log.trials.updateSetup(id, buildSetup(value));
      expect(await log.listTrials({ searchText: text })).toMatchObject([value]);
    }),
    {
      numRuns: 500,
      examples: [['\0'], ['Wings\0 and fries'], ['\ufeffWings']],
    },
  );
});
