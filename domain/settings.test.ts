import { isResetConfirmation } from './settings';

test.each(['RESET', 'reset', ' Reset '])('%j confirms a reset', text => {
  expect(isResetConfirmation(text)).toBe(true);
});

test.each(['', 'RESE', 'RE SET', 'RESET ALL'])(
  '%j does not confirm a reset',
  text => {
    expect(isResetConfirmation(text)).toBe(false);
  },
);
