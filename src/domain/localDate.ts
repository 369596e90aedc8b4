import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as YYYY-MM-DD. String comparison orders dates chronologically. */
export type LocalDate = string;

/** Both ends are inclusive. */
export type DateRange = { firstDate: LocalDate; lastDate: LocalDate };

export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 86_400_000;

/** The date of `instant` in the device's current time zone. */
export function toLocalDate(instant: number | Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** The instant at which the device's clock shows `minuteOfDay` on `date`. */
export function toTimestamp(date: LocalDate, minuteOfDay = 0): number {
  return parseISO(date).setHours(0, minuteOfDay);
}

// Day arithmetic runs in UTC, where `Date` parses YYYY-MM-DD and every day has the same length.
// Projections call it thousands of times, and it is several times faster than local time.

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(firstDate, index));
}

export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDate = shiftDate(date, -dayIndex);
  return { firstDate, lastDate: shiftDate(firstDate, DAYS_PER_WEEK - 1) };
}

export function getMonthStart(date: LocalDate): LocalDate {
  return toLocalDate(parseISO(date).setDate(1));
}

/** The first date of the month that is `monthCount` months after the month of `date`. */
export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  return getMonthStart(toLocalDate(addMonths(parseISO(date), monthCount)));
}

export function getMonthRange(date: LocalDate): DateRange {
  return { firstDate: getMonthStart(date), lastDate: shiftDate(shiftMonth(date, 1), -1) };
}
