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

/** Returns "Jan 6", with the year when it differs from that of `today`. */
export function formatCalendarDate(isoDate: string, today: Date): string {
  const date = new Date(isoDate);
  const isCurrentYear = date.getFullYear() === today.getFullYear();
  return (isCurrentYear ? dayFormat : dayAndYearFormat).format(date);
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
