import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '@/services/database';

const DATABASE_FILE_NAME = 'emberset.db';

export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_FILE_NAME);
  const statements = new Map<string, SQLiteStatement>();

  // Drizzle prepares a statement for every query and never finalizes it, and neither does garbage
  // collection. Reusing them bounds the native memory; each execution resets its statement.
  function prepareSync(source: string): SQLiteStatement {
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }

  // prepareSync is the only method that the driver calls.
  return drizzle({ prepareSync } as SQLiteDatabase);
}
