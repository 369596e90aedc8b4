import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScopedTheme, useUniwind } from 'uniwind';
import { useStore } from 'zustand';

import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useSelectActivity } from '@/hooks/useSelection';
import { useWrite } from '@/hooks/useWrite';
import { createSessionStore } from '@/stores/sessionStore';

import { FinishView } from './finish/FinishView';
import { NumberSheet, type NumberRequest } from './NumberSheet';
import { QuitDialog } from './runner/QuitDialog';
import { RunnerView } from './runner/RunnerView';
import { SessionStoreContext } from './sessionContext';
import { useSessionTimer } from './useSessionTimer';

export function SessionScreen(): ReactNode {
  const runtime = useRuntime();
  const selectActivity = useSelectActivity();
  const { theme } = useUniwind();
  const guard = useLeaveGuard(true);
  const { runWrite, retryWrite } = useWrite();
  const [store] = useState(() => createSessionStore(runtime));
  const [numberRequest, setNumberRequest] = useState<NumberRequest | null>(null);
  const isFinished = useStore(store, ({ state }) => state.phase.name === 'finished');
  const retrySave = useStore(store, ({ hasSaveFailed, save }) => (hasSaveFailed ? save : null));

  const returnHome = (): void =>
    guard.leave(CommonActions.navigate('Home', undefined, { pop: true }));

  function abandonSession(endedAt: number): void {
    setNumberRequest(null);
    runWrite(() => {
      store.getState().abandon(endedAt);
      returnHome();
    });
  }

  useSessionTimer(store, () => abandonSession(store.getState().state.phase.startedAt));
  useEffect(() => selectActivity(store.getState().session.activityId), [selectActivity, store]);

  return (
    <SessionStoreContext value={store}>
      <ScopedTheme theme={isFinished ? theme : 'dark'}>
        {isFinished ? (
          <FinishView
            onRequestNumber={setNumberRequest}
            onReturnHome={returnHome}
            onLeave={guard.leave}
          />
        ) : (
          <RunnerView
            onRequestNumber={setNumberRequest}
            banner={<WriteErrorBanner onRetry={retryWrite ?? retrySave} />}
          />
        )}
        <NumberSheet request={numberRequest} onClose={() => setNumberRequest(null)} />
        <QuitDialog
          isOpen={guard.isAsking && !isFinished}
          onQuit={() => abandonSession(runtime.clock.now())}
          onClose={guard.dismissQuestion}
        />
      </ScopedTheme>
    </SessionStoreContext>
  );
}
