import { TIME_ZONES } from '../../test/support/schedules';
import {
  countDaysBetween,
  getMonthRange,
  getWeekday,
  getWeekRange,
  listDates,
  shiftDate,
  shiftMonth,
  toLocalDate,
  toTimestamp,
} from './localDate';

const MS_PER_DAY = 86_400_000;

/** Every date of 2027 and 2028, from UTC arithmetic that no time zone affects. */
const REFERENCE_DATES = Array.from({ length: 731 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 1) + index * MS_PER_DAY).toISOString().slice(0, 10),
);

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('two years list each date once, across daylight-saving changes', () => {
    expect(listDates({ firstDate: '2027-01-01', lastDate: '2028-12-31' })).toEqual(REFERENCE_DATES);
  });

  test('consecutive dates are one day apart', () => {
    const dayCounts = REFERENCE_DATES.map(date => countDaysBetween(date, shiftDate(date, 1)));
    expect(new Set(dayCounts)).toEqual(new Set([1]));
  });

  test('weekdays match the calendar', () => {
    expect(REFERENCE_DATES.map(getWeekday)).toEqual(
      REFERENCE_DATES.map(date => new Date(date).getUTCDay()),
    );
  });

  test('the first and last minute of a date belong to it', () => {
    for (const minuteOfDay of [0, 1439]) {
      const dates = REFERENCE_DATES.map(date => toLocalDate(toTimestamp(date, minuteOfDay)));
      expect(dates).toEqual(REFERENCE_DATES);
    }
  });

  test('18:00 is 18:00 on the clock on every date', () => {
    const times = REFERENCE_DATES.map(date => new Date(toTimestamp(date, 18 * 60)).toTimeString());
    expect(new Set(times.map(time => time.slice(0, 5)))).toEqual(new Set(['18:00']));
  });

  test.each([
    ['2027-02-10', '2027-02-01', '2027-02-28'],
    ['2028-02-29', '2028-02-01', '2028-02-29'],
    ['2027-12-31', '2027-12-01', '2027-12-31'],
  ])('the month of %s runs from %s to %s', (date, firstDate, lastDate) => {
    expect(getMonthRange(date)).toEqual({ firstDate, lastDate });
  });

  test.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-01-01', -1, '2027-12-01'],
  ])('%s shifted by %i months starts on %s', (date, monthCount, expected) => {
    expect(shiftMonth(date, monthCount)).toBe(expected);
  });

  test.each([
    [6, '2026-12-26', '2027-01-01'],
    [0, '2026-12-27', '2027-01-02'],
    [1, '2026-12-28', '2027-01-03'],
  ])('with first weekday %i, New Year lies in %s to %s', (firstWeekday, firstDate, lastDate) => {
    expect(getWeekRange('2027-01-01', firstWeekday)).toEqual({ firstDate, lastDate });
  });
});
