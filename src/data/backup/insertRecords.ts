import { sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { summarizeResults } from '@/domain/session/session';
import type { Database } from '@/services/database';

import * as tables from '../schema';
import type { BackupActivity, BackupRecords, BackupSession } from './format';

/**
 * Returns a function that inserts one row into `table`. It reuses one prepared statement, so the
 * row count never meets SQLite's limit on variables. Every row must have the keys of the first.
 */
function createInserter<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferInsert']) => void {
  let statement: { run: (row: Table['$inferInsert']) => unknown } | undefined;
  return row => {
    statement ??= database
      .insert(table)
      .values(
        Object.fromEntries(
          Object.keys(row).map(key => [key, sql.placeholder(key)]),
        ) as SQLiteInsertValue<Table>,
      )
      .prepare();
    statement.run(row);
  };
}

function insertActivities(database: Database, activities: BackupActivity[]): void {
  const insertActivity = createInserter(database, tables.activities);
  const insertSettings = createInserter(database, tables.planSettings);
  const insertOverride = createInserter(database, tables.dateOverrides);
  for (const { plan, ...activity } of activities) {
    const { overrides, ...settings } = plan;
    insertActivity(activity);
    insertSettings({ activityId: activity.id, ...settings });
    for (const override of overrides) insertOverride({ activityId: activity.id, ...override });
  }
}

function insertSessions(database: Database, sessions: BackupSession[]): void {
  const insertSession = createInserter(database, tables.sessions);
  const insertResult = createInserter(database, tables.setResults);
  for (const { sets, ...session } of sessions) {
    const targets = sets.map(({ target, restSec, isRecovery }) => ({
      target,
      restSec,
      isRecovery,
    }));
    const results = sets.flatMap(({ order, target, result }) =>
      result ? [{ sessionId: session.id, order, target, ...result }] : [],
    );
    insertSession({ ...session, ...summarizeResults(results), targets });
    results.forEach(insertResult);
  }
}

export function insertRecords(database: Database, records: BackupRecords): void {
  insertActivities(database, records.activities);
  records.baselineEntries.forEach(createInserter(database, tables.baselineEntries));
  insertSessions(database, records.sessions);
}
