import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getTickDelayMs } from '@/domain/session/state';
import { useRuntime } from '@/hooks/useRuntime';
import type { SessionStore } from '@/stores/sessionStore';

/**
 * Ticks the session whenever its displayed time changes. No tick runs in the background: one
 * would end the rest and cancel the alert that the user is waiting for.
 */
export function useSessionTimer(store: SessionStore): void {
  const { clock } = useRuntime();

  useEffect(() => {
    const { dispatch, scheduleAlert } = store.getState();
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let isInBackground = false;

    function scheduleTick(): void {
      clearTimeout(timeout);
      const { state, isClosed } = store.getState();
      const delayMs = getTickDelayMs(state, clock.now());
      if (delayMs === null || isInBackground || isClosed) return;
      timeout = setTimeout(() => dispatch({ type: 'tick' }), delayMs);
    }

    function resumeSession(): void {
      isInBackground = false;
      dispatch({ type: 'tick' });
      // The user may have granted the permission in the system settings.
      if (store.getState().isAlertDenied) scheduleAlert();
    }

    const unsubscribe = store.subscribe(scheduleTick);
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') return resumeSession();
      if (status !== 'background') return;
      isInBackground = true;
      dispatch({ type: 'interrupt' });
    });

    // After a relaunch, the stored rest has either ended or needs its alert again.
    dispatch({ type: 'tick' });
    scheduleAlert();

    return () => {
      clearTimeout(timeout);
      unsubscribe();
      subscription.remove();
    };
  }, [clock, store]);
}
