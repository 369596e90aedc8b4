import { sql } from 'drizzle-orm';

import type { Database } from '@/services/database';

import { activities } from '../schema';

/** Foreign keys cascade the deletion to every other table. */
export function deleteRecords(database: Database): void {
  database.delete(activities).run();
}

/** Removes deleted rows from the database file and its write-ahead log. Call it outside a transaction. */
export function purgeDeletedRows(database: Database): void {
  database.run(sql`VACUUM`);
  // This pragma returns a row, and expo-sqlite keeps a statement open until its rows are read.
  database.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
