import { buildSetup } from '../test/factories';
import { listSetupChanges } from './setupChanges';

function listChanges(overrides) {
  return listSetupChanges(buildSetup(), buildSetup(overrides));
}

test('an equal setup has no changes', () => {
  expect(listChanges({})).toEqual([]);
});

test.each([
  [{ temperatureValue: 190 }, 'Temp 200→190\u00a0°C'],
  [
    { temperatureValue: 400, temperatureUnit: 'F' },
    'Temp 200\u00a0°C→400\u00a0°F',
  ],
  [
    { temperatureValue: 392, temperatureUnit: 'F' },
    'Temp 200\u00a0°C→392\u00a0°F',
  ],
  [{ temperatureUnit: 'F' }, 'Temp 200\u00a0°C→200\u00a0°F'],
  [{ durationSec: 870 }, 'Duration 12:00→14:30'],
  [{ preheat: true, preheatMin: 3 }, 'Preheat No→Yes, 3\u00a0min'],
  [{ midpointAction: 'shake' }, 'Midpoint None→Shake'],
  [{ amount: '300 g' }, 'Amount blank→300 g'],
  [{ sourceNote: 'a'.repeat(31) }, 'Source note changed'],
])('%j is summarized as %j', (overrides, summary) => {
  expect(listChanges(overrides)).toMatchObject([{ summary }]);
});

test('changes are listed in form order', () => {
  const changes = listChanges({ basketLoad: 'crowded', food: 'Tofu' });

  expect(changes.map(change => change.key)).toEqual(['food', 'basketLoad']);
});
