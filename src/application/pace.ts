import { writeSecPerRep } from '@/data/pace';
import { getResultsBySessionId, listLatestTrainingIds } from '@/data/sessions';
import { calculateSecPerRep, PACE_SESSION_COUNT } from '@/domain/plan/pace';

import type { Runtime } from './runtime';

/** Recomputes the cached pace from the stored sessions. The caller publishes the change. */
export function recomputePace({ database, keyValueStore }: Runtime, activityId: string): void {
  const sessionIds = listLatestTrainingIds(database, activityId, PACE_SESSION_COUNT);
  const setsBySession = [...getResultsBySessionId(database, sessionIds).values()];
  writeSecPerRep(keyValueStore, activityId, calculateSecPerRep(setsBySession));
}
