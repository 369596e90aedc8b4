import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekRange,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../localDate';

const WEEKS_PER_PAGE = 7;
const DAYS_PER_PAGE = WEEKS_PER_PAGE * DAYS_PER_WEEK;

export type WeekVolume = { firstDate: LocalDate; total: number };

/** The whole weeks of one page of the weekly chart. Page 0 ends with the week of `today`. */
export function getWeekPageRange(
  today: LocalDate,
  firstWeekday: number,
  pageIndex: number,
): DateRange {
  const currentWeek = getWeekRange(today, firstWeekday);
  const lastDate = shiftDate(currentWeek.lastDate, -pageIndex * DAYS_PER_PAGE);
  return { firstDate: shiftDate(lastDate, 1 - DAYS_PER_PAGE), lastDate };
}

/** Every week of `range`, oldest first. A week that `totalsByWeekIndex` lacks has a total of 0. */
export function listWeekVolumes(
  { firstDate, lastDate }: DateRange,
  totalsByWeekIndex: Map<number, number>,
): WeekVolume[] {
  const length = (countDaysBetween(firstDate, lastDate) + 1) / DAYS_PER_WEEK;
  return Array.from({ length }, (_, weekIndex) => ({
    firstDate: shiftDate(firstDate, weekIndex * DAYS_PER_WEEK),
    total: totalsByWeekIndex.get(weekIndex) ?? 0,
  }));
}
