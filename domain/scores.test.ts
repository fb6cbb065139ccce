import { buildResult } from '../test/factories';
import {
  formatAverageScore,
  listUnscoredFields,
  SCORE_LABELS,
  SCORE_VALUES,
} from './scores';

test.each([
  [4, 4, 4, '4.0'],
  [4, 4, 5, '4.3'],
  [1, 2, 5, '2.7'],
  [4, null, 4, null],
])(
  'the average of %j, %j and %j is %j',
  (browning, crispness, centerTexture, expected) => {
    expect(formatAverageScore({ browning, crispness, centerTexture })).toBe(
      expected,
    );
  },
);

test('listUnscoredFields names the missing scores', () => {
  const fields = listUnscoredFields(buildResult({ centerTexture: null }));

  expect(fields.map(field => field.label)).toEqual(['Center texture']);
});

test('a higher score reads as closer to the aim', () => {
  expect(SCORE_VALUES.map(score => `${score} ${SCORE_LABELS[score]}`)).toEqual([
    '1 Far off',
    '2 Not there',
    '3 Okay',
    '4 Close',
    '5 Just right',
  ]);
});
