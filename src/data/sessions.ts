import { and, between, desc, eq, inArray, ne } from 'drizzle-orm';

import type { DateRange } from '@/domain/localDate';
import type { Session, SetResult } from '@/domain/session/session';
import type { Database } from '@/services/database';

import { sessions, setResults } from './schema';

/** The completed and abandoned sessions of `activityIds` within `range`, oldest first. */
export function listRecordedSessions(
  database: Database,
  activityIds: string[],
  range: DateRange,
): Session[] {
  return database
    .select()
    .from(sessions)
    .where(
      and(
        inArray(sessions.activityId, activityIds),
        between(sessions.date, range.firstDate, range.lastDate),
        ne(sessions.status, 'active'),
      ),
    )
    .orderBy(sessions.date, sessions.startedAt)
    .all();
}

export function hasSessions(database: Database, activityId: string): boolean {
  const row = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.activityId, activityId))
    .limit(1)
    .get();
  return row !== undefined;
}

/** The ids of the latest completed train sessions, newest first. */
export function listLatestTrainingIds(
  database: Database,
  activityId: string,
  sessionCount: number,
): string[] {
  return database
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.activityId, activityId),
        eq(sessions.status, 'done'),
        eq(sessions.kind, 'train'),
      ),
    )
    .orderBy(desc(sessions.date), desc(sessions.startedAt))
    .limit(sessionCount)
    .all()
    .map(row => row.id);
}

/** The set results of each session in `sessionIds`, in set order, with one query. */
export function getResultsBySessionId(
  database: Database,
  sessionIds: string[],
): Map<string, SetResult[]> {
  const resultsBySessionId = new Map(sessionIds.map((id): [string, SetResult[]] => [id, []]));
  const rows = database
    .select()
    .from(setResults)
    .where(inArray(setResults.sessionId, sessionIds))
    .orderBy(setResults.sessionId, setResults.order)
    .all();
  for (const { sessionId, ...result } of rows) resultsBySessionId.get(sessionId)?.push(result);
  return resultsBySessionId;
}

export function deleteSessionRow(database: Database, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}
