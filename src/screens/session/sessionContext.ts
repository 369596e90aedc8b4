import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionStore, SessionStoreState } from '@/stores/sessionStore';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore requires a SessionStoreContext provider');
  return store;
}

/** Select the smallest value that the component needs: the store changes on every rep and tick. */
export function useSession<Value>(selector: (session: SessionStoreState) => Value): Value {
  return useStore(useSessionStore(), selector);
}

/** The retry of a failed write of the session's progress, or null when it is stored. */
export function useSaveRetry(): (() => void) | null {
  return useSession(({ hasSaveFailed, persistProgress }) =>
    hasSaveFailed ? persistProgress : null,
  );
}
