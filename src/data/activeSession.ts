import { eq, sql } from 'drizzle-orm';

import { summarizeResults, type Session, type SetResult } from '@/domain/session/session';
import type { Phase } from '@/domain/session/state';
import type { Database } from '@/services/database';

import { sessions, setResults } from './schema';
import { getResultsBySessionId } from './sessions';

export type SessionProgress = { results: SetResult[]; phase: Phase };
export type ActiveSession = SessionProgress & { session: Session };

export function findActiveSession(database: Database): ActiveSession | null {
  // SQLite uses the partial index sessions_single_active only for a literal, not a bound parameter.
  const row = database
    .select()
    .from(sessions)
    .where(sql`${sessions.status} = 'active'`)
    .get();
  if (!row?.checkpoint) return null;
  const { checkpoint, ...session } = row;
  const results = getResultsBySessionId(database, [session.id]).get(session.id) ?? [];
  return { session, results, phase: checkpoint };
}

export function insertActiveSession(database: Database, session: Session, checkpoint: Phase): void {
  database
    .insert(sessions)
    .values({ ...session, checkpoint })
    .run();
}

/** Replaces all stored progress, so one successful call makes up for any earlier failed one. */
export function saveProgress(
  database: Database,
  sessionId: string,
  { results, phase }: SessionProgress,
): void {
  database
    .update(sessions)
    .set({ checkpoint: phase, ...summarizeResults(results) })
    .where(eq(sessions.id, sessionId))
    .run();
  if (results.length === 0) return;
  database.delete(setResults).where(eq(setResults.sessionId, sessionId)).run();
  database
    .insert(setResults)
    .values(results.map(result => ({ sessionId, ...result })))
    .run();
}

export function closeSession(
  database: Database,
  sessionId: string,
  fields: Pick<Session, 'status' | 'endedAt' | 'rating' | 'newBaseline'>,
): void {
  database
    .update(sessions)
    .set({ ...fields, checkpoint: null })
    .where(eq(sessions.id, sessionId))
    .run();
}
