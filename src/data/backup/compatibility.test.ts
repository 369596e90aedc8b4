import { readFileSync } from 'node:fs';

import { findActiveSession } from '@/data/activeSession';

import { exportText, restoreText, VERSION_1_EXPORT } from '../../../test/support/backup';
import { createPhone, dumpTables, selectRows, startPhone } from '../../../test/support/phone';

// The fixtures were written by version 1.0.0 from the same data. Never regenerate them.

const databaseBytes = readFileSync('test/fixtures/database-v1.sqlite');
const FIXTURE_TIME = '2027-01-13T10:05';
const { activities, baselineEntries, sessions, preferences } = JSON.parse(VERSION_1_EXPORT);

describe('a version 1 database', () => {
  test('keeps every stored value through the migrations', async () => {
    const storedTables = dumpTables(await createPhone({ databaseBytes }));

    const { phone } = await startPhone({ databaseBytes, time: FIXTURE_TIME });

    expect(storedTables.set_results).toHaveLength(44);
    expect(dumpTables(phone)).toMatchObject(storedTables);
    expect(selectRows(phone, 'pragma foreign_key_check')).toEqual([]);
  });

  test('resumes its active session', async () => {
    const { runtime } = await startPhone({ databaseBytes, time: FIXTURE_TIME });

    expect(findActiveSession(runtime.database)).toMatchObject({
      results: [{ actual: 15 }],
      phase: { name: 'counting', count: 4 },
    });
  });

  test('exports every record except the active session', async () => {
    const fixture = await startPhone({ databaseBytes, time: FIXTURE_TIME });

    const exported = JSON.parse(await exportText(fixture));

    expect(exported).toMatchObject({ activities, baselineEntries, sessions });
  });
});

test('a version 1 export restores every record and preference', async () => {
  const fixture = await startPhone();

  await restoreText(fixture.runtime, VERSION_1_EXPORT);

  expect(sessions).toHaveLength(10);
  expect(JSON.parse(await exportText(fixture))).toMatchObject({
    activities,
    baselineEntries,
    sessions,
    preferences,
  });
});
