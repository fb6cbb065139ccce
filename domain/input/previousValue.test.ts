import { buildSetup } from '../../test/factories';
import { findPreviousValue } from './previousValue';

test.each([
  ['temperature', { text: '190', unit: 'C' }, '200\u00a0°C'],
  ['temperature', { text: '200', unit: 'F' }, '200\u00a0°C'],
  ['temperature', { text: '392', unit: 'F' }, '200\u00a0°C'],
  ['temperature', { text: '', unit: 'C' }, '200\u00a0°C'],
  ['duration', { minutes: '14', seconds: '30' }, '12:00'],
  ['preheat', { isEnabled: true, minutes: '' }, 'No'],
  ['amount', '300 g', 'blank'],
])('%s changed to %j was %j', (name, value, expected) => {
  expect(findPreviousValue(buildSetup(), name, value)).toBe(expected);
});

test.each([
  ['temperature', { text: '200,0', unit: 'C' }],
  ['duration', { minutes: '12', seconds: '' }],
  ['food', ' Wings '],
  ['basketLoad', null],
])("%s typed as %j equals the parent's", (name, value) => {
  expect(findPreviousValue(buildSetup(), name, value)).toBeNull();
});
