import { readFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { startRuntime } from '@/application/startRuntime';

import { createDeviceServices } from '../../dev/standIns/deviceServices';
import { createDeviceStore } from '../../dev/standIns/deviceState';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';

/** A Wednesday, which is a training day of a new plan. */
const DEFAULT_TIME = '2027-01-13T09:00';

const sqlJsReady = initSqlJs({
  wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
});

function createSharingServices(phone) {
  const storeFile = (fileName, content) => {
    const uri = `file:///cache/${fileName}`;
    phone.temporaryFiles.set(uri, content);
    return uri;
  };
  return {
    cardCapture: { capturePng: async (_view, size) => storeFile('card.png', size) },
    sharing: {
      shareFile: async (uri, mimeType) => {
        phone.sharedFiles.push({ uri, mimeType, content: phone.temporaryFiles.get(uri) });
      },
    },
    photos: {
      saveImage: async uri => {
        if (!phone.device.getState().isPhotoAccessGranted) return 'denied';
        phone.savedPhotos.push(uri);
        return 'saved';
      },
    },
    files: {
      writeTemporaryFile: async (fileName, text) => storeFile(fileName, text),
      pickFile: async () => phone.fileToPick,
      deleteTemporaryFiles: () => phone.temporaryFiles.clear(),
    },
  };
}

/**
 * A simulated phone with real SQLite and Jest's fake timers as its clock. Its storage outlives
 * the app, so starting the app on it twice is a relaunch.
 *
 * `time` is a local date and time. Any other option sets a field of the device state.
 */
export async function createPhone({
  time = DEFAULT_TIME,
  firstWeekday = 1,
  databaseBytes = undefined,
  ...deviceState
} = {}) {
  const sqlJs = await sqlJsReady;
  jest.useFakeTimers({ now: new Date(time), doNotFake: ['nextTick', 'queueMicrotask'] });

  const phone = {
    device: createDeviceStore(deviceState),
    sqlite: new sqlJs.Database(databaseBytes),
    storedValues: new Map(),
    /** Every SQL statement, in order. */
    queries: [],
    /** A statement for which this returns true throws instead of running. */
    shouldFailQuery: () => false,
    playedCues: [],
    triggeredHaptics: [],
    temporaryFiles: new Map(),
    sharedFiles: [],
    savedPhotos: [],
    /** What the file picker returns: `{ sizeBytes, readText }`, or null for cancel. */
    fileToPick: null,
  };

  function logQuery(query) {
    if (phone.shouldFailQuery(query)) throw new Error(`Simulated disk failure in: ${query}`);
    phone.queries.push(query);
  }

  const clock = {
    now: () => Date.now(),
    getFirstWeekday: () => firstWeekday,
    uses24HourClock: () => true,
  };
  let idCount = 0;
  phone.services = {
    ...createDeviceServices(phone.device, clock),
    ...createSharingServices(phone),
    appVersion: '1.0.0',
    openDatabase: () => drizzle(phone.sqlite, { logger: { logQuery } }),
    keyValueStore: createMemoryKeyValueStore(phone.storedValues),
    clock,
    createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    audio: { play: cue => phone.playedCues.push(cue) },
    haptics: { trigger: name => phone.triggeredHaptics.push(name) },
    hideSplashScreen: () => {},
  };
  return phone;
}

/** A phone with a started runtime. `phoneOptions` go to `createPhone`. */
export async function startPhone(phoneOptions = {}) {
  const phone = await createPhone(phoneOptions);
  return { phone, runtime: await startRuntime(phone.services) };
}

/** Makes every write fail until the returned function is called, and silences the logged warnings. */
export function failWrites(phone) {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.shouldFailQuery = query => /^(insert|update|delete)/.test(query);
  return () => {
    phone.shouldFailQuery = () => false;
    warnSpy.mockRestore();
  };
}

/** The rows of a raw SQL query, as objects. */
export function selectRows(phone, query) {
  const [result] = phone.sqlite.exec(query);
  return (result?.values ?? []).map(row =>
    Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
  );
}

/** The rows of every table of the app, by table name. */
export function dumpTables(phone) {
  const tables = selectRows(
    phone,
    "select name from sqlite_master where type = 'table' and name not like '%drizzle%'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, selectRows(phone, `select * from ${name} order by 1, 2`)]),
  );
}

/** Drops the pending timers, as the end of the process does. */
export function dropTimers() {
  // clearAllTimers also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}
