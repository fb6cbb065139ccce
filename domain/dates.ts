import { NO_BREAK_SPACE } from './formatting';

// Constructing a formatter is slow, so each one is created once.
const dayFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
});
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** Returns an unbreakable "Jan 6", with the year when it differs from that of `today`. */
export function formatCalendarDate(isoDate: string, today: Date): string {
  const date = new Date(isoDate);
  const isCurrentYear = date.getFullYear() === today.getFullYear();
  const formatter = isCurrentYear ? dayFormat : dayAndYearFormat;
  return formatter.format(date).replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns "Today" or the calendar date. */
export function formatDay(isoDate: string, today: Date): string {
  return isSameDay(new Date(isoDate), today)
    ? 'Today'
    : formatCalendarDate(isoDate, today);
}

export function formatDayAndTime(isoDate: string, today: Date): string {
  return `${formatDay(isoDate, today)}, ${timeFormat.format(new Date(isoDate))}`;
}

/** Includes the time only for a date that falls on `today`. */
export function formatListDate(isoDate: string, today: Date): string {
  return isSameDay(new Date(isoDate), today)
    ? formatDayAndTime(isoDate, today)
    : formatCalendarDate(isoDate, today);
}
