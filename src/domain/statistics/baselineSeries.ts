import type { BaselineEntry } from '../activity';
import { countDaysBetween, type LocalDate } from '../localDate';

export type BaselineValue = Pick<BaselineEntry, 'date' | 'value' | 'source'>;

export type BaselinePoint = BaselineValue & {
  /** From 0 at the first entry to 1 at the last, in proportion to time. */
  timeFraction: number;
  /** From 0 at the lowest value to 1 at the highest. */
  valueFraction: number;
};

/** Days since the first entry. Entries that share a date divide that day evenly. */
function listDayOffsets(dates: LocalDate[]): number[] {
  return dates.map((date, index) => {
    const firstIndex = dates.indexOf(date);
    const sameDateCount = dates.lastIndexOf(date) - firstIndex + 1;
    return countDaysBetween(dates[0] ?? date, date) + (index - firstIndex) / sameDateCount;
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
