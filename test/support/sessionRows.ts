import { sessions } from '@/data/schema';
import { shiftDate, toTimestamp } from '@/domain/localDate';

/** Stores session rows without sets. Each of `rows` needs a `date` and may override any column. */
export function insertSessions(database, activityId, rows) {
  rows.forEach((row, index) =>
    database
      .insert(sessions)
      .values({
        id: `${activityId}-${index}`,
        activityId,
        kind: 'train',
        status: 'done',
        method: 'CLIMB',
        startedAt: toTimestamp(row.date),
        endedAt: toTimestamp(row.date, 5),
        rating: 'good',
        total: 10,
        bestSet: 10,
        planIndex: 0,
        blockNumber: 1,
        targets: [{ target: 10, restSec: 60, isRecovery: false }],
        ...row,
      })
      .run(),
  );
}

/** Stores one session a day, from 12 January 2027 backwards. */
export function insertDailySessions(database, activityId, sessionCount) {
  const rows = Array.from({ length: sessionCount }, (_, index) => ({
    date: shiftDate('2027-01-12', -index),
  }));
  insertSessions(database, activityId, rows);
}

/** SQLite's plan for each statement that `read` runs. */
export function explainQueries(phone, read) {
  phone.queries.length = 0;
  read();
  return phone.queries.map(query =>
    phone.sqlite
      .exec(`explain query plan ${query}`)[0]
      .values.map(row => row.at(-1))
      .join('; '),
  );
}
