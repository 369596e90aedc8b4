import { Asset } from 'expo-asset';
import { drizzle } from 'drizzle-orm/sql-js';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { AppServices } from '@/services/appServices';

import { createMemoryKeyValueStore } from './memoryKeyValueStore';

const STORAGE_KEY = 'emberset';
const SAVE_DELAY_MS = 250;

type StoredData = { databaseBytes: Uint8Array; values: Map<string, string> };

export type BrowserStorage = Pick<AppServices, 'openDatabase' | 'keyValueStore'> & {
  /** Writes the current data to IndexedDB without the usual delay. */
  saveData: () => Promise<void>;
};

/**
 * SQLite in memory and a key-value store, copied to IndexedDB so that they survive a reload.
 * They start from `replacement` when it is given.
 */
export async function openBrowserStorage(
  replacement?: Partial<StoredData>,
): Promise<BrowserStorage> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const storedData = replacement ?? (await get<StoredData>(STORAGE_KEY));
  const client = new sqlJs.Database(storedData?.databaseBytes);
  const values = storedData?.values ?? new Map<string, string>();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function saveData(): Promise<void> {
    clearTimeout(timeout);
    const databaseBytes = client.export();
    // export() reopens the connection, which turns foreign keys off.
    client.run('PRAGMA foreign_keys = ON');
    return set(STORAGE_KEY, { databaseBytes, values });
  }

  function scheduleSave(): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => void saveData(), SAVE_DELAY_MS);
  }

  const logQuery = (query: string): void => {
    if (!query.startsWith('select')) scheduleSave();
  };

  return {
    openDatabase: () => drizzle(client, { logger: { logQuery } }),
    keyValueStore: createMemoryKeyValueStore(values, scheduleSave),
    saveData,
  };
}
