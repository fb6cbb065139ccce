import { parseDuration } from './durationInput';

const MINUTES_MESSAGE = 'Enter minutes as one whole number.';
const SECONDS_MESSAGE = 'Enter seconds as a whole number from 0 to 59.';
const RANGE_MESSAGE = 'Enter a duration from 0:30 to 3:00:00.';

describe('parseDuration', () => {
  test.each([
    ['12', '', 720],
    ['', '45', 45],
    ['90', '', 5400],
    ['0', '30', 30],
    ['180', '00', 10800],
    [' 14 ', '05', 845],
    ['١٢', '٣٠', 750],
  ])('reads minutes %j and seconds %j', (minutes, seconds, durationSec) => {
    expect(parseDuration({ minutes, seconds })).toEqual({
      isValid: true,
      value: { durationSec },
    });
  });

  test.each([
    ['', ' ', 'Enter minutes, seconds or both.'],
    ['12.5', '', MINUTES_MESSAGE],
    ['12,5', '', MINUTES_MESSAGE],
    ['10 to 12', '', MINUTES_MESSAGE],
    ['12:30', '', MINUTES_MESSAGE],
    ['-5', '', MINUTES_MESSAGE],
    ['', '75', SECONDS_MESSAGE],
    ['1', '60', SECONDS_MESSAGE],
    ['1', '1.5', SECONDS_MESSAGE],
    ['0', '29', RANGE_MESSAGE],
    ['180', '1', RANGE_MESSAGE],
  ])('rejects minutes %j and seconds %j', (minutes, seconds, message) => {
    expect(parseDuration({ minutes, seconds })).toEqual({
      isValid: false,
      message,
    });
  });
});
