import {
  closeSession,
  findActiveSession,
  insertActiveSession,
  saveProgress,
  type ActiveSession,
} from '@/data/activeSession';
import { insertBaselineEntry } from '@/data/activities';
import { savePlan } from '@/data/plans';
import { deleteSessionRow } from '@/data/sessions';
import { toLocalDate } from '@/domain/localDate';
import { applyCompletion, type Completion } from '@/domain/plan/completion';
import { getNextSession } from '@/domain/plan/projection';
import { buildAllOutTargets } from '@/domain/plan/targets';
import type { Session } from '@/domain/session/session';
import { isSessionExpired } from '@/domain/session/state';

import { recomputePace } from './pace';
import { getPlan } from './readModel';
import { commitChange, publishChange, type Runtime } from './runtime';

export type SessionRequest = 'planned' | 'max';

/** Stores the activity's next planned session, or a Find Max, as active. Does nothing while one is active. */
export function startSession(runtime: Runtime, activityId: string, request: SessionRequest): void {
  if (findActiveSession(runtime.database)) return;
  const readModel = runtime.readModelStore.getState();
  const plan = getPlan(readModel, activityId);
  const content =
    request === 'max'
      ? { kind: request, sets: buildAllOutTargets(0) }
      : getNextSession(plan, readModel.today);
  if (!content) throw new Error(`Activity ${activityId} has no baseline to plan a session from`);

  const startedAt = runtime.clock.now();
  const session: Session = {
    id: runtime.createId(),
    activityId,
    kind: content.kind,
    status: 'active',
    method: plan.activity.method,
    date: toLocalDate(startedAt),
    startedAt,
    endedAt: null,
    rating: null,
    total: 0,
    bestSet: 0,
    planIndex: plan.settings.currentIndex,
    blockNumber: plan.settings.blockNumber,
    targets: content.sets,
    newBaseline: null,
  };
  commitChange(runtime, transaction =>
    insertActiveSession(transaction, session, { name: 'ready', startedAt }),
  );
}

/** Keeps the completed sets and leaves the plan unchanged. A session without a set is deleted. */
export function commitAbandonedSession(
  runtime: Runtime,
  { session, ...progress }: ActiveSession,
  endedAt: number,
): void {
  commitChange(runtime, transaction => {
    if (progress.results.length === 0) return deleteSessionRow(transaction, session.id);
    saveProgress(transaction, session.id, progress);
    closeSession(transaction, session.id, {
      status: 'abandoned',
      endedAt,
      rating: null,
      newBaseline: null,
    });
  });
}

export function abandonExpiredSession(runtime: Runtime): void {
  const active = findActiveSession(runtime.database);
  if (active && isSessionExpired(active.session.startedAt, active.phase, runtime.clock.now())) {
    commitAbandonedSession(runtime, active, active.phase.startedAt);
  }
}

/** Records a finished session and advances its plan. A repeated call does not advance it again. */
export function commitCompletedSession(
  runtime: Runtime,
  { session, ...progress }: ActiveSession,
  completion: Completion,
): void {
  const { activityId, date } = session;
  const { outcome } = completion;
  const plan = getPlan(runtime.readModelStore.getState(), activityId);
  const endedAt = progress.phase.startedAt;

  runtime.database.transaction(transaction => {
    if (findActiveSession(transaction)?.session.id !== session.id) return;
    saveProgress(transaction, session.id, progress);
    closeSession(transaction, session.id, {
      status: 'done',
      endedAt,
      rating: outcome.type === 'rated' ? outcome.rating : null,
      newBaseline: outcome.type === 'baselineMeasured' ? outcome.baseline : null,
    });
    savePlan(transaction, applyCompletion(plan, completion));
    if (outcome.type === 'baselineMeasured') {
      const { baseline: value, source } = outcome;
      insertBaselineEntry(transaction, {
        id: runtime.createId(),
        activityId,
        value,
        source,
        date,
        createdAt: endedAt,
      });
    }
  });
  recomputePace(runtime, activityId);
  publishChange(runtime);
}
