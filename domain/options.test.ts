import {
  BASKET_LOAD_LABELS,
  listOptions,
  MIDPOINT_ACTION_LABELS,
  STARTING_STATE_LABELS,
} from './options';

test.each([
  [STARTING_STATE_LABELS, 'Other / not noted'],
  [BASKET_LOAD_LABELS, 'Other / not noted'],
  [MIDPOINT_ACTION_LABELS, 'Other'],
])('picker %# ends with the option for other', (labels, label) => {
  expect(listOptions(labels).at(-1)).toEqual({ value: 'other', label });
});
