import { eq, ne, sql } from 'drizzle-orm';

import type { Database } from '@/services/database';

import {
  activities,
  baselineEntries,
  dateOverrides,
  planSettings,
  sessions,
  setResults,
} from '../schema';
import type { BackupActivity, BackupRecords, BackupSession } from './format';

function groupRowsByKey<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return groups;
}

function readActivities(database: Database): BackupActivity[] {
  const overridesByActivityId = groupRowsByKey(
    database.select().from(dateOverrides).orderBy(dateOverrides.date).all(),
    row => row.activityId,
  );
  return database
    .select({ activity: activities, settings: planSettings })
    .from(activities)
    .innerJoin(planSettings, eq(planSettings.activityId, activities.id))
    .orderBy(sql`${activities}.rowid`)
    .all()
    .map(({ activity, settings: { activityId, ...settings } }) => {
      const overrides = (overridesByActivityId.get(activityId) ?? []).map(
        ({ date, kind, pairedDate }) => ({ date, kind, pairedDate }),
      );
      return { ...activity, plan: { ...settings, overrides } };
    });
}

function toBackupSession(
  row: typeof sessions.$inferSelect,
  results: (typeof setResults.$inferSelect)[],
): BackupSession {
  if (row.status === 'active' || row.endedAt === null) {
    throw new Error(`Session ${row.id} has the status ${row.status} and endedAt ${row.endedAt}`);
  }
  return {
    id: row.id,
    activityId: row.activityId,
    kind: row.kind,
    status: row.status,
    method: row.method,
    date: row.date,
    startedAt: row.startedAt,
    endedAt: row.endedAt,
    rating: row.rating,
    planIndex: row.planIndex,
    blockNumber: row.blockNumber,
    newBaseline: row.newBaseline,
    sets: row.targets.map((target, order) => {
      const result = results[order];
      if (!result) return { order, ...target, result: null };
      const { actual, restTakenSec, durationSec } = result;
      return { order, ...target, result: { actual, restTakenSec, durationSec } };
    }),
  };
}

function readSessions(database: Database): BackupSession[] {
  const resultsBySessionId = groupRowsByKey(
    database.select().from(setResults).orderBy(setResults.sessionId, setResults.order).all(),
    row => row.sessionId,
  );
  return database
    .select()
    .from(sessions)
    .where(ne(sessions.status, 'active'))
    .orderBy(sql`rowid`)
    .all()
    .map(row => toBackupSession(row, resultsBySessionId.get(row.id) ?? []));
}

/** Every record except an active session, in insertion order, with five queries. */
export function readBackupRecords(database: Database): BackupRecords {
  return {
    activities: readActivities(database),
    baselineEntries: database
      .select()
      .from(baselineEntries)
      .orderBy(sql`rowid`)
      .all(),
    sessions: readSessions(database),
  };
}
