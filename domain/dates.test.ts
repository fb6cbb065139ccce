import {
  formatCalendarDate,
  formatDay,
  formatDayAndTime,
  formatListDate,
} from './dates';

// Local dates and the default locale, so that the tests pass on any machine.
const TODAY = new Date(2027, 0, 6, 12);
const START_OF_TODAY = new Date(2027, 0, 6, 0, 0);
const END_OF_TODAY = new Date(2027, 0, 6, 23, 59);
const END_OF_YESTERDAY = new Date(2027, 0, 5, 23, 59);
const ONE_YEAR_AGO = new Date(2026, 0, 6, 12);

function formatLocalDay(date) {
  return date
    .toLocaleDateString([], { month: 'short', day: 'numeric' })
    .replaceAll(' ', '\u00a0');
}

function formatLocalTime(date) {
  const options = { hour: 'numeric', minute: '2-digit' };
  return new Intl.DateTimeFormat([], options).format(date);
}

test('a date in the current year has no year', () => {
  expect(formatCalendarDate(END_OF_YESTERDAY.toISOString(), TODAY)).toBe(
    formatLocalDay(END_OF_YESTERDAY),
  );
});

test('a date in another year has its year', () => {
  expect(formatDay(ONE_YEAR_AGO.toISOString(), TODAY)).toContain(
    ONE_YEAR_AGO.toLocaleDateString([], { year: 'numeric' }),
  );
});

test('"Today" runs from local midnight to local midnight', () => {
  expect(formatDay(START_OF_TODAY.toISOString(), TODAY)).toBe('Today');
  expect(formatDay(END_OF_TODAY.toISOString(), TODAY)).toBe('Today');
  expect(formatDay(END_OF_YESTERDAY.toISOString(), TODAY)).not.toBe('Today');
});

test('formatDayAndTime appends the local time', () => {
  expect(formatDayAndTime(END_OF_YESTERDAY.toISOString(), TODAY)).toBe(
    `${formatLocalDay(END_OF_YESTERDAY)}, ${formatLocalTime(END_OF_YESTERDAY)}`,
  );
});

test('a list date has a time only today', () => {
  expect(formatListDate(END_OF_TODAY.toISOString(), TODAY)).toBe(
    `Today, ${formatLocalTime(END_OF_TODAY)}`,
  );
  expect(formatListDate(END_OF_YESTERDAY.toISOString(), TODAY)).toBe(
    formatLocalDay(END_OF_YESTERDAY),
  );
});
