import { format } from 'date-fns/format';

import { countDaysBetween, toTimestamp, type LocalDate } from '@/domain/localDate';

import { t } from './translate';

const DATE_PATTERNS = {
  /** Friday 15 January */
  long: 'EEEE d MMMM',
  /** Fri 15 Jan */
  medium: 'EEE d MMM',
  /** Fri 15 Jan 2027 */
  mediumWithYear: 'EEE d MMM yyyy',
  /** Fri 15 */
  short: 'EEE d',
  /** 15 */
  day: 'd',
  /** 15 January 2027 */
  full: 'd MMMM yyyy',
  /** 15 Jan */
  dayAndMonth: 'd MMM',
  /** January 2027 */
  monthAndYear: 'MMMM yyyy',
  /** Jan 2027 */
  monthShortAndYear: 'MMM yyyy',
  /** 15 Jan 2027 */
  fullShort: 'd MMM yyyy',
  /** January */
  monthName: 'MMMM',
  /** Friday */
  weekday: 'EEEE',
  /** Fri */
  weekdayShort: 'EEE',
  /** F */
  weekdayInitial: 'EEEEE',
};

export function formatDate(date: LocalDate, pattern: keyof typeof DATE_PATTERNS): string {
  return format(toTimestamp(date), DATE_PATTERNS[pattern]);
}

/** "Fri 15" within the next four weeks, where that is unambiguous, and "Fri 12 Mar" after. */
export function formatUpcomingDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, countDaysBetween(today, date) < 28 ? 'short' : 'medium');
}

/** "today", "tomorrow" or "on Friday 15 January". */
export function formatDuePhrase(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('common.due.today');
  return dayCount === 1
    ? t('common.due.tomorrow')
    : t('common.due.onDate', { date: formatDate(date, 'long') });
}
