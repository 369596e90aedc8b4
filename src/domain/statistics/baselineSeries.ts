import { millisecondsInDay } from 'date-fns/constants';

import type { BaselineEntry } from '../activity';
import type { LocalDate } from '../localDate';

export type BaselineValue = Pick<BaselineEntry, 'date' | 'value' | 'source'>;

export type BaselinePoint = BaselineValue & {
  /** From 0 at the first entry to 1 at the last, in proportion to time. */
  timeFraction: number;
  /** From 0 at the lowest value to 1 at the highest. */
  valueFraction: number;
};

/** Days since the Unix epoch. Entries that share a date divide that day evenly. */
function listDayOffsets(dates: LocalDate[]): number[] {
  const countsByDate = new Map<LocalDate, number>();
  for (const date of dates) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  return [...countsByDate].flatMap(([date, length]) => {
    // Date.parse reads YYYY-MM-DD as midnight UTC, and is faster than countDaysBetween.
    const dayOffset = Date.parse(date) / millisecondsInDay;
    return Array.from({ length }, (_, index) => dayOffset + index / length);
  });
}

/** Maps `values` onto 0 to 1, or all onto 0.5 when they are equal. */
function normalizeValues(values: number[]): number[] {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return values.map(value => (span === 0 ? 0.5 : (value - min) / span));
}

/** `entries` must be in chronological order. */
export function buildBaselinePoints(entries: BaselineValue[]): BaselinePoint[] {
  const timeFractions = normalizeValues(listDayOffsets(entries.map(entry => entry.date)));
  const valueFractions = normalizeValues(entries.map(entry => entry.value));
  return entries.map((entry, index) => ({
    ...entry,
    timeFraction: timeFractions[index] ?? 0,
    valueFraction: valueFractions[index] ?? 0,
  }));
}

export function getChangePercent(first: BaselineValue, last: BaselineValue): number {
  return Math.round((100 * (last.value - first.value)) / first.value);
}
