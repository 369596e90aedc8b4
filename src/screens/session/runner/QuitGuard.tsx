import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { isSessionExpired } from '@/domain/session/state';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';

import { RETURN_HOME } from '../navigationActions';
import { useSaveRetry, useSession, useSessionStore } from '../sessionContext';

/** Ends the session early when the user confirms it or the session expires, and reports failed writes. */
export function QuitGuard(): ReactNode {
  const { clock } = useRuntime();
  const store = useSessionStore();
  const count = useSession(({ state }) => state.results.length);
  const retrySave = useSaveRetry();
  const { runWrite, retryWrite, clearFailure } = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveScreen = useLeaveGuard(true, requestQuit);

  // The user may have trained on since a quit failed, so its retry asks again.
  function requestQuit(): void {
    clearFailure();
    setIsConfirming(true);
  }

  function quitSession(endedAt: number): void {
    runWrite(() => {
      store.getState().abandonSession(endedAt);
      leaveScreen(RETURN_HOME);
    });
  }

  const handleAppState = useEffectEvent((status: AppStateStatus) => {
    const { session, state } = store.getState();
    if (status === 'active' && isSessionExpired(session.startedAt, state.phase, clock.now())) {
      quitSession(state.phase.startedAt);
    }
  });

  // As a child of the runner, this subscribes before the timer, which would start a new phase.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  return (
    <>
      <WriteErrorBanner onRetry={retryWrite ? requestQuit : retrySave} />
      <ChoiceDialog
        isOpen={isConfirming}
        title={t('runner.quitDialog.title')}
        body={
          count === 0 ? t('runner.quitDialog.emptyBody') : t('runner.quitDialog.body', { count })
        }
        choices={[
          {
            label: t('runner.quitDialog.confirm'),
            variant: 'danger',
            onPress: () => quitSession(clock.now()),
          },
        ]}
        cancelLabel={t('runner.quitDialog.cancel')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
