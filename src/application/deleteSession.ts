import { deleteSessionRow } from '@/data/sessions';
import type { Session } from '@/domain/session/session';

import { recomputePace } from './pace';
import { publishChange, type Runtime } from './runtime';

/** Removes a recorded session and its share of the pace. The plan and the baseline stay. */
export function deleteSession(
  runtime: Runtime,
  { id, activityId }: Pick<Session, 'id' | 'activityId'>,
): void {
  deleteSessionRow(runtime.database, id);
  recomputePace(runtime, activityId);
  publishChange(runtime);
}
