import { and, between, count, eq, inArray, max, min, sql, sum, type SQL } from 'drizzle-orm';

import { DAYS_PER_WEEK, type DateRange, type LocalDate } from '@/domain/localDate';
import { RECORDED_STATUSES } from '@/domain/session/session';
import type { BaselineValue } from '@/domain/statistics/baselineSeries';
import { listWeekVolumes, type WeekVolume } from '@/domain/statistics/weeklyVolume';
import type { Database } from '@/services/database';

import { baselineEntries, sessions } from './schema';

type SessionTotals = {
  sessionCount: number;
  total: number;
  bestSet: number;
  /** Null when the activity has no session. */
  firstDate: LocalDate | null;
};

/** Listing the statuses, instead of excluding 'active', lets SQLite seek on sessions_statistics. */
function filterRecordedSessions(activityId: string): SQL | undefined {
  return and(eq(sessions.activityId, activityId), inArray(sessions.status, RECORDED_STATUSES));
}

export function readSessionTotals(database: Database, activityId: string): SessionTotals {
  const row = database
    .select({
      sessionCount: count(),
      total: sum(sessions.total).mapWith(Number),
      bestSet: max(sessions.bestSet),
      firstDate: min(sessions.date),
    })
    .from(sessions)
    .where(filterRecordedSessions(activityId))
    .get();
  return {
    sessionCount: row?.sessionCount ?? 0,
    total: row?.total ?? 0,
    bestSet: row?.bestSet ?? 0,
    firstDate: row?.firstDate ?? null,
  };
}

/** The volume of every week of `range`, which must consist of whole weeks. */
export function readWeekVolumes(
  database: Database,
  activityId: string,
  range: DateRange,
): WeekVolume[] {
  const dayOffset = sql`julianday(${sessions.date}) - julianday(${range.firstDate})`;
  const weekIndex = sql<number>`cast((${dayOffset}) / ${DAYS_PER_WEEK} as integer)`.as('week');
  const rows = database
    .select({ weekIndex, total: sum(sessions.total).mapWith(Number) })
    .from(sessions)
    .where(
      and(
        filterRecordedSessions(activityId),
        between(sessions.date, range.firstDate, range.lastDate),
      ),
    )
    .groupBy(fields => fields.weekIndex)
    .all();
  return listWeekVolumes(range, new Map(rows.map(row => [row.weekIndex, row.total])));
}

/** Oldest first. */
export function listBaselineValues(database: Database, activityId: string): BaselineValue[] {
  const { date, value, source, createdAt } = baselineEntries;
  return database
    .select({ date, value, source })
    .from(baselineEntries)
    .where(eq(baselineEntries.activityId, activityId))
    .orderBy(date, createdAt)
    .all();
}
