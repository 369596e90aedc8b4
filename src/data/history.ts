import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { Session } from '@/domain/session/session';
import type { SessionRecord } from '@/domain/statistics/sessionRecord';
import type { Database } from '@/services/database';

import { sessions } from './schema';
import { getResultsBySessionId } from './sessions';

export type HistoryPage = { records: SessionRecord[]; hasMore: boolean };

type HistoryPageQuery = {
  activityId: string;
  sessionCount: number;
  /** The last session of the previous page. It need not exist any more. */
  cursor?: Pick<Session, 'date' | 'startedAt' | 'id'>;
};

function attachResults(database: Database, rows: Session[]): SessionRecord[] {
  const sessionIds = rows.map(session => session.id);
  const resultsBySessionId = getResultsBySessionId(database, sessionIds);
  return rows.map(session => ({ session, results: resultsBySessionId.get(session.id) ?? [] }));
}

/** Completed and abandoned sessions, newest first, with two queries. It seeks on sessions_by_date. */
export function readHistoryPage(
  database: Database,
  { activityId, sessionCount, cursor }: HistoryPageQuery,
): HistoryPage {
  const isBeforeCursor =
    cursor &&
    sql`(${sessions.date}, ${sessions.startedAt}, ${sessions.id}) < (${cursor.date}, ${cursor.startedAt}, ${cursor.id})`;
  const rows = database
    .select()
    .from(sessions)
    .where(and(eq(sessions.activityId, activityId), ne(sessions.status, 'active'), isBeforeCursor))
    .orderBy(desc(sessions.date), desc(sessions.startedAt), desc(sessions.id))
    .limit(sessionCount + 1)
    .all();
  return {
    records: attachResults(database, rows.slice(0, sessionCount)),
    hasMore: rows.length > sessionCount,
  };
}

export function findSessionRecord(
  database: Database,
  sessionId: string,
): SessionRecord | undefined {
  const rows = database
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), ne(sessions.status, 'active')))
    .all();
  return attachResults(database, rows)[0];
}
