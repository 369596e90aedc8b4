import { useState } from 'react';

import type { ReadModel } from '@/application/readModel';
import { readHistoryPage, type HistoryPage } from '@/data/history';
import type { SessionRecord } from '@/domain/statistics/sessionRecord';

const PAGE_SIZE = 40;

type LoadedPages = HistoryPage & { readModel: ReadModel };
type SessionPages = { records: SessionRecord[]; loadNextPage: () => void };

/**
 * The sessions loaded so far, newest first. A new `readModel` reloads as many as were loaded, so
 * the list keeps its scroll position. `activityId` must not change while the hook is mounted.
 */
export function useSessionPages(readModel: ReadModel, activityId: string): SessionPages {
  const { database } = readModel;

  function readLatestSessions(sessionCount: number): LoadedPages {
    return { readModel, ...readHistoryPage(database, { activityId, sessionCount }) };
  }

  const [loaded, setLoaded] = useState(() => readLatestSessions(PAGE_SIZE));
  const { records, hasMore } = loaded;
  if (loaded.readModel !== readModel) {
    setLoaded(readLatestSessions(Math.max(PAGE_SIZE, records.length)));
  }

  function loadNextPage(): void {
    if (!hasMore) return;
    const cursor = records.at(-1)?.session;
    const page = readHistoryPage(database, { activityId, sessionCount: PAGE_SIZE, cursor });
    setLoaded({ readModel, records: [...records, ...page.records], hasMore: page.hasMore });
  }

  return { records, loadNextPage };
}
