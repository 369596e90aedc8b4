import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '@/services/database';

import migrations from './migrations/migrations';

/** Sets the connection's pragmas and applies the pending migrations in one transaction. */
export async function prepareDatabase(database: Database): Promise<void> {
  database.all(sql`PRAGMA journal_mode = WAL`);
  // With foreign keys on, a migration that rebuilds a table would cascade-delete the child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // This migrator reads bundled SQL instead of files, and works with every synchronous driver.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
}
