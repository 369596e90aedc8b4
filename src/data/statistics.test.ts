import fc from 'fast-check';

import { startSession } from '@/application/sessionLifecycle';
import { getWeekRange, shiftDate } from '@/domain/localDate';
import { sumValues } from '@/domain/numbers';
import { getWeekPageRange } from '@/domain/statistics/weeklyVolume';

import { explainQueries, insertSessions } from '../../test/support/sessionRows';
import { addActivity, performSession, PLANK, setUpActivity } from '../../test/support/training';
import { readSessionTotals, readWeekVolumes } from './statistics';

const TODAY = '2027-04-07';

test('three pages of weeks hold each session in its own week, for any first weekday', async () => {
  const { runtime } = await setUpActivity();
  const sessionRow = fc.record({
    date: fc.nat(140).map(dayCount => shiftDate(TODAY, -dayCount)),
    status: fc.constantFrom('done', 'abandoned'),
    total: fc.nat(999),
  });

  fc.assert(
    fc.property(fc.array(sessionRow, { maxLength: 20 }), fc.nat(6), (rows, firstWeekday) => {
      const activityId = addActivity(runtime, PLANK);
      insertSessions(runtime.database, activityId, rows);

      const weeks = [2, 1, 0].flatMap(pageIndex => {
        const range = getWeekPageRange(TODAY, firstWeekday, pageIndex);
        return readWeekVolumes(runtime.database, activityId, range);
      });

      const getWeekStart = date => getWeekRange(date, firstWeekday).firstDate;
      const expectedWeeks = Array.from({ length: 21 }, (_, index) => {
        const firstDate = getWeekStart(shiftDate(TODAY, -7 * (20 - index)));
        const weekRows = rows.filter(row => getWeekStart(row.date) === firstDate);
        return { firstDate, total: sumValues(weekRows.map(row => row.total)) };
      });
      expect(weeks).toEqual(expectedWeeks);
    }),
  );
});

test('the totals count a session that ended early, but not the active one', async () => {
  const { runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId);
  performSession(runtime, activityId, { actuals: [30, 2] });
  startSession(runtime, activityId, 'planned');

  expect(readSessionTotals(runtime.database, activityId)).toEqual({
    sessionCount: 2,
    total: 43 + 32,
    bestSet: 30,
    firstDate: '2027-01-13',
  });
});

test('the totals of an activity without sessions are 0', async () => {
  const { runtime, activityId } = await setUpActivity();

  expect(readSessionTotals(runtime.database, activityId)).toEqual({
    sessionCount: 0,
    total: 0,
    bestSet: 0,
    firstDate: null,
  });
});

test('the totals and the weeks read only the covering index', async () => {
  const { phone, runtime, activityId } = await setUpActivity();

  const queryPlans = explainQueries(phone, () => {
    readSessionTotals(runtime.database, activityId);
    readWeekVolumes(runtime.database, activityId, getWeekPageRange(TODAY, 1, 0));
  });

  expect(queryPlans).toEqual([
    expect.stringContaining('COVERING INDEX sessions_statistics (activity_id=? AND status=?)'),
    expect.stringContaining(
      'COVERING INDEX sessions_statistics (activity_id=? AND status=? AND date>? AND date<?)',
    ),
  ]);
});
