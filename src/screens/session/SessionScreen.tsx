import { useEffect, useState, type ReactNode } from 'react';
import { ScopedTheme, useUniwind } from 'uniwind';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useSelectActivity } from '@/hooks/useSelection';
import { createSessionStore } from '@/stores/sessionStore';

import { FinishView } from './finish/FinishView';
import { NumberSheet, type NumberRequest } from './NumberSheet';
import { RunnerView } from './runner/RunnerView';
import { SessionStoreContext } from './sessionContext';

export function SessionScreen(): ReactNode {
  const runtime = useRuntime();
  const selectActivity = useSelectActivity();
  const { theme } = useUniwind();
  const [store] = useState(() => createSessionStore(runtime));
  const [numberRequest, setNumberRequest] = useState<NumberRequest | null>(null);
  const isFinished = useStore(store, ({ state }) => state.phase.name === 'finished');
  const Content = isFinished ? FinishView : RunnerView;

  useEffect(() => selectActivity(store.getState().session.activityId), [selectActivity, store]);

  return (
    <SessionStoreContext value={store}>
      <ScopedTheme theme={isFinished ? theme : 'dark'}>
        <Content onRequestNumber={setNumberRequest} />
        <NumberSheet request={numberRequest} onClose={() => setNumberRequest(null)} />
      </ScopedTheme>
    </SessionStoreContext>
  );
}
