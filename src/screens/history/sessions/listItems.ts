import type { LocalDate } from '@/domain/localDate';
import type { SessionRecord } from '@/domain/statistics/sessionRecord';

export type SessionItem = {
  type: 'session';
  key: string;
  record: SessionRecord;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
};

export type ListItem = SessionItem | { type: 'month'; key: string; date: LocalDate };

function getMonthKey({ session }: SessionRecord): string {
  return session.date.slice(0, 'YYYY-MM'.length);
}

/** Flattens `records`, which are in date order, into rows with a heading before each month. */
export function buildListItems(records: SessionRecord[]): ListItem[] {
  const monthKeys = records.map(getMonthKey);
  return records.flatMap((record, index): ListItem[] => {
    const { id, date } = record.session;
    const monthKey = getMonthKey(record);
    const isFirstOfMonth = monthKeys[index - 1] !== monthKey;
    const isLastOfMonth = monthKeys[index + 1] !== monthKey;
    const item = { type: 'session', key: id, record, isFirstOfMonth, isLastOfMonth } as const;
    return isFirstOfMonth ? [{ type: 'month', key: monthKey, date }, item] : [item];
  });
}
