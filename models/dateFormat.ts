import { addCalendarDays, type CalendarDate, type ClockTime, toInstant } from './dates';

const FORMAT_OPTIONS = {
  monthAndDay: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayAndDay: { weekday: 'long', month: 'short', day: 'numeric' },
  weekdayAndDate: { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  monthAndYear: { year: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateAndTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof FORMAT_OPTIONS;

// A formatter costs far more to create than to use. It fixes the time zone when created, so the
// key includes the current offset.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(instant: Date | string, style: DateStyle, locale: string): string {
  const key = `${locale} ${style} ${new Date().getTimezoneOffset()}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, FORMAT_OPTIONS[style]);
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

export function formatDate(date: CalendarDate, style: DateStyle, locale: string): string {
  return formatInstant(toInstant(date), style, locale);
}

/** Returns `time` on a day without a daylight-saving change, on which every time exists. */
export function toReferenceInstant(time: ClockTime): Date {
  return toInstant('2001-01-10', time);
}

export function formatClockTime(time: ClockTime, locale: string): string {
  return formatInstant(toReferenceInstant(time), 'time', locale);
}

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns "Jan 8", with the year when it is not the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate, locale: string): string {
  return formatDate(date, isSameYear(date, today) ? 'monthAndDay' : 'date', locale);
}

/** Returns "Today, Jan 11", "Yesterday, Jan 10", "Tomorrow, Jan 12" or "Friday, Jan 8". */
export function formatDay(date: CalendarDate, today: CalendarDate, locale: string): string {
  const relativeName = {
    [addCalendarDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addCalendarDays(today, 1)]: 'Tomorrow',
  }[date];
  if (relativeName) return `${relativeName}, ${formatShortDate(date, today, locale)}`;
  return formatDate(date, isSameYear(date, today) ? 'weekdayAndDay' : 'weekdayAndDate', locale);
}
