import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPlan } from '@/application/readModel';
import { buildRestLabel } from '@/application/restAlert';
import { logDeviceError, type Runtime } from '@/application/runtime';
import { playCue } from '@/application/sessionFeedback';
import { commitAbandonedSession, commitCompletedSession } from '@/application/sessionLifecycle';
import { findActiveSession, saveProgress, type ActiveSession } from '@/data/activeSession';
import type { Completion } from '@/domain/plan/completion';
import type { Plan } from '@/domain/plan/plan';
import { getCue } from '@/domain/session/cues';
import { reduceSession, type SessionAction } from '@/domain/session/reducer';
import type { Session } from '@/domain/session/session';
import type { SessionState } from '@/domain/session/state';

export type SessionStoreState = {
  session: Session;
  /** The plan before this session changes it. */
  plan: Plan;
  state: SessionState;
  /** True once the session is completed or abandoned. The store then ignores actions. */
  isClosed: boolean;
  hasSaveFailed: boolean;
  isAlertDenied: boolean;
  dispatch: (action: SessionAction) => void;
  persistProgress: () => void;
  /** Schedules the alert of the current rest, if the session is resting. */
  scheduleAlert: () => void;
  abandonSession: (endedAt: number) => void;
  completeSession: (completion: Completion) => void;
};

export type SessionStore = StoreApi<SessionStoreState>;

/** Runs the stored active session. A new session and a relaunch both start here. */
export function createSessionStore(runtime: Runtime): SessionStore {
  const { clock, database, restAlerts } = runtime;
  const active = findActiveSession(database);
  if (!active) throw new Error('createSessionStore requires an active session');
  const { session, results, phase } = active;
  const { kind, method, targets } = session;
  const plan = getPlan(runtime.readModelStore.getState(), session.activityId);
  const storedState = {
    kind,
    method,
    targets,
    unit: plan.activity.unit,
    results,
    phase,
    now: clock.now(),
  };

  return createStore<SessionStoreState>((set, get) => {
    function getActiveSession(): ActiveSession {
      const { state } = get();
      return { session, results: state.results, phase: state.phase };
    }

    function persistProgress(): void {
      if (get().isClosed) return;
      try {
        database.transaction(transaction =>
          saveProgress(transaction, session.id, getActiveSession()),
        );
        if (get().hasSaveFailed) set({ hasSaveFailed: false });
      } catch (error) {
        console.warn(`Saving the progress of session ${session.id} failed:`, error);
        set({ hasSaveFailed: true });
      }
    }

    function scheduleAlert(): void {
      const { state, isClosed } = get();
      if (isClosed || state.phase.name !== 'resting') return;
      restAlerts
        .scheduleRestEnd(state.phase.endsAt, buildRestLabel(plan.activity.name, state))
        .then(result => set({ isAlertDenied: result === 'denied' }), logDeviceError);
    }

    function syncAlert(previous: SessionState, next: SessionState): void {
      if (previous.phase.name !== 'resting') scheduleAlert();
      else if (next.phase.name !== 'resting') restAlerts.cancelRest().catch(logDeviceError);
      else restAlerts.updateRest((next.phase.endsAt - next.now) / 1000).catch(logDeviceError);
    }

    function dispatch(action: SessionAction): void {
      const { state: previous, isClosed } = get();
      if (isClosed) return;
      const event = { ...action, at: clock.now() };
      const next = reduceSession(previous, event);
      const cue = getCue(previous, next, event);
      if (cue) playCue(runtime, cue);
      set({ state: next });

      if (next.phase === previous.phase && next.results === previous.results) return;
      if (next.phase !== previous.phase) syncAlert(previous, next);
      // The write of a rep waits until React has rendered the new count.
      if (action.type === 'countRep') setTimeout(persistProgress, 0);
      else persistProgress();
    }

    return {
      session,
      plan,
      state: reduceSession(storedState, { type: 'interrupt', at: storedState.now }),
      isClosed: false,
      hasSaveFailed: false,
      isAlertDenied: false,
      dispatch,
      persistProgress,
      scheduleAlert,
      abandonSession: endedAt => {
        commitAbandonedSession(runtime, getActiveSession(), endedAt);
        set({ isClosed: true });
        restAlerts.cancelRest().catch(logDeviceError);
      },
      completeSession: completion => {
        commitCompletedSession(runtime, getActiveSession(), completion);
        set({ isClosed: true });
      },
    };
  });
}
