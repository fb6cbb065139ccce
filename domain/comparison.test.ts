import { buildResult, buildSetup, buildTrial } from '../test/factories';
import {
  compareScores,
  compareSetups,
  describeComparisonRow,
  sortOldestFirst,
} from './comparison';

function findRow(label, overridesA, overridesB) {
  const rows = compareSetups(buildSetup(overridesA), buildSetup(overridesB));
  return rows.find(row => row.label === label);
}

function findTemperatureRow(valueA, unitA, valueB, unitB) {
  return findRow(
    'Temp',
    { temperatureValue: valueA, temperatureUnit: unitA },
    { temperatureValue: valueB, temperatureUnit: unitB },
  );
}

test('there is one row per setup field and score', () => {
  const trial = buildTrial();
  const rows = [...compareSetups(trial, trial), ...compareScores(trial, trial)];

  expect(rows.map(row => row.label)).toEqual([
    'Food',
    'Appliance',
    'Source note',
    'Temp',
    'Duration',
    'Amount',
    'Starting state',
    'Preheat',
    'Basket load',
    'Midpoint action',
    'Midpoint note',
    'Browning',
    'Crispness',
    'Center texture',
  ]);
});

describe('compareSetups', () => {
  test.each([
    [200, 'C', 190, 'C', '−10\u00a0°C', true],
    [200, 'C', 400, 'F', '+4.4\u00a0°C', true],
    [400, 'F', 200, 'C', '−8\u00a0°F', true],
    [182.5, 'C', 182.6, 'C', '+0.1\u00a0°C', true],
    [200, 'C', 392.1, 'F', '+0.1\u00a0°C', true],
    [200, 'C', 392, 'F', '0\u00a0°C', false],
    [200.1, 'C', 392.1, 'F', '0\u00a0°C', false],
    [392.1, 'F', 200.1, 'C', '0\u00a0°F', false],
  ])(
    'A %d °%s and B %d °%s differ by %s',
    (valueA, unitA, valueB, unitB, difference, isDifferent) => {
      expect(findTemperatureRow(valueA, unitA, valueB, unitB)).toMatchObject({
        difference,
        isDifferent,
      });
    },
  );

  test('shows each temperature as entered', () => {
    expect(findTemperatureRow(200, 'C', 392, 'F')).toMatchObject({
      valueA: '200\u00a0°C',
      valueB: '392\u00a0°F',
    });
  });

  test.each([
    [720, 870, '+2:30'],
    [870, 840, '−0:30'],
    [600, 4500, '+1:05:00'],
  ])('A %d s and B %d s differ by %s', (secondsA, secondsB, difference) => {
    expect(
      findRow('Duration', { durationSec: secondsA }, { durationSec: secondsB }),
    ).toMatchObject({ difference, isDifferent: true });
  });

  test.each([
    [{ preheat: true, preheatMin: 3 }, '+2\u00a0min'],
    [{ preheat: true, preheatMin: null }, null],
    [{ preheat: false, preheatMin: null }, null],
  ])('preheat %j differs from 5 min by %j', (preheatA, difference) => {
    expect(
      findRow('Preheat', preheatA, { preheat: true, preheatMin: 5 }),
    ).toMatchObject({ difference, isDifferent: true });
  });

  test.each([
    ['Food', { food: 'Tofu' }],
    ['Appliance', { applianceLabel: 'Ninja' }],
    ['Source note', { sourceNote: 'Bag' }],
    ['Amount', { amount: '300 g' }],
    ['Starting state', { startingState: 'frozen' }],
    ['Preheat', { preheat: true }],
    ['Basket load', { basketLoad: 'crowded' }],
    ['Midpoint action', { midpointAction: 'flip' }],
    ['Midpoint note', { midpointNote: 'Halfway' }],
  ])('highlights only %s, without a number, for %j', (label, overrides) => {
    const rows = compareSetups(buildSetup(), buildSetup(overrides));

    expect(rows.filter(row => row.isDifferent)).toMatchObject([
      { label, difference: null },
    ]);
  });
});

describe('compareScores', () => {
  test('shows the signed difference of each score', () => {
    const rows = compareScores(
      buildResult(),
      buildResult({ browning: 5, crispness: 2 }),
    );

    expect(rows).toMatchObject([
      { difference: '+1', isDifferent: true },
      { difference: '−2', isDifferent: true },
      { difference: '0', isDifferent: false },
    ]);
  });

  test('highlights a score against a draft, without a number', () => {
    expect(compareScores(buildResult(), buildTrial())[0]).toEqual({
      label: 'Browning',
      valueA: '4',
      valueB: '',
      isDifferent: true,
      difference: null,
    });
  });

  test('highlights nothing for two drafts', () => {
    const rows = compareScores(buildTrial(), buildTrial());

    expect(rows.filter(row => row.isDifferent)).toEqual([]);
  });
});

test.each([
  ['Food', {}, 'Food: A Wings, B Wings, same'],
  ['Amount', { amount: '1 kg' }, 'Amount: A not noted, B 1 kg, different'],
  [
    'Duration',
    { durationSec: 870 },
    'Duration: A 12:00, B 14:30, differs by +2:30',
  ],
])('the %s row reads as one phrase', (label, overridesB, expected) => {
  expect(describeComparisonRow(findRow(label, {}, overridesB))).toBe(expected);
});

test('sortOldestFirst follows insertion order and not the clock', () => {
  const older = buildTrial({ sequence: 1, createdAt: '2027-02-01T00:00:00Z' });
  const newer = buildTrial({ sequence: 2, createdAt: '2027-01-01T00:00:00Z' });

  expect(sortOldestFirst(newer, older)).toEqual([older, newer]);
  expect(sortOldestFirst(older, newer)).toEqual([older, newer]);
});
