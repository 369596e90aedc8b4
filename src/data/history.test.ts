import fc from 'fast-check';

import { startSession } from '@/application/sessionLifecycle';
import { shiftDate } from '@/domain/localDate';

import {
  explainQueries,
  insertDailySessions,
  insertSessions,
} from '../../test/support/sessionRows';
import { addActivity, performSession, PLANK, setUpActivity } from '../../test/support/training';
import { readHistoryPage } from './history';
import { deleteSessionRow } from './sessions';

const listIds = page => page.records.map(record => record.session.id);

function readAllIds(database, activityId, sessionCount, cursor = undefined) {
  const page = readHistoryPage(database, { activityId, sessionCount, cursor });
  if (!page.hasMore) return listIds(page);
  const lastSession = page.records.at(-1).session;
  return [...listIds(page), ...readAllIds(database, activityId, sessionCount, lastSession)];
}

test('pages of any size list each session once, newest first, even with equal dates and times', async () => {
  const { runtime } = await setUpActivity();
  const sessionKey = fc.record({
    date: fc.nat(3).map(dayCount => shiftDate('2026-12-30', dayCount)),
    startedAt: fc.nat(2),
    id: fc.uuid(),
  });
  const toSortKey = ({ date, startedAt, id }) => `${date} ${startedAt} ${id}`;

  fc.assert(
    fc.property(
      fc.uniqueArray(sessionKey, { selector: key => key.id, maxLength: 20 }),
      fc.integer({ min: 1, max: 8 }),
      (keys, pageSize) => {
        const activityId = addActivity(runtime, PLANK);
        const rows = keys.map(key => ({ ...key, id: `${activityId}-${key.id}` }));
        insertSessions(runtime.database, activityId, rows);

        const expectedRows = rows.sort((a, b) => (toSortKey(a) < toSortKey(b) ? 1 : -1));
        expect(readAllIds(runtime.database, activityId, pageSize)).toEqual(
          expectedRows.map(row => row.id),
        );
      },
    ),
  );
});

test('a page continues after a cursor whose session was deleted', async () => {
  const { runtime, activityId } = await setUpActivity();
  const { database } = runtime;
  insertDailySessions(database, activityId, 3);
  const cursor = readHistoryPage(database, { activityId, sessionCount: 1 }).records[0].session;

  deleteSessionRow(database, cursor.id);

  expect(readAllIds(database, activityId, 1, cursor)).toEqual([
    `${activityId}-1`,
    `${activityId}-2`,
  ]);
});

test('a page leaves out the active session', async () => {
  const { runtime, activityId } = await setUpActivity();
  const recordedId = performSession(runtime, activityId);
  startSession(runtime, activityId, 'planned');

  expect(readAllIds(runtime.database, activityId, 10)).toEqual([recordedId]);
});

test('a page takes two index searches and no sort', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  insertDailySessions(runtime.database, activityId, 100);
  const cursor = { date: '2027-01-01', startedAt: 0, id: '' };

  const queryPlans = explainQueries(phone, () =>
    readHistoryPage(runtime.database, { activityId, sessionCount: 40, cursor }),
  );

  expect(queryPlans).toEqual([
    'SEARCH sessions USING INDEX sessions_by_date (activity_id=? AND (date,started_at,id)<(?,?,?))',
    expect.stringMatching(/^SEARCH set_results USING INDEX \w+ \(session_id=\?\)$/),
  ]);
});
