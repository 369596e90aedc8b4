import Keyboard from 'lucide-react-native/icons/keyboard';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { getCurrentTarget, getCurrentValue, isPrimaryActionLocked } from '@/domain/session/state';
import { useRuntime } from '@/hooks/useRuntime';
import { t } from '@/i18n/translate';
import { Button, ButtonRow, RowButton } from '@/ui/Button';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession, useSessionStore } from '../sessionContext';
import { RepPad } from './RepPad';
import { SetRing } from './SetRing';
import { useHandsFreeCounting } from './useHandsFreeCounting';

function RepControls({ onRequestNumber }: NumberRequestProps): ReactNode {
  const { clock } = useRuntime();
  const store = useSessionStore();
  const { dispatch, session } = store.getState();
  const target = useSession(({ state }) => getCurrentTarget(state));
  const isCounting = useSession(({ state }) => state.phase.name === 'counting');
  const hasCount = useSession(
    ({ state }) => state.phase.name === 'counting' && state.phase.count !== null,
  );
  const assumesTarget = !hasCount && session.kind === 'train';

  function requestCount(onEntered?: () => void): void {
    onRequestNumber({
      title: t('runner.reps.askCount'),
      initialValue: hasCount ? getCurrentValue(store.getState().state) : target,
      onSubmit: value => {
        dispatch({ type: 'enterValue', value });
        onEntered?.();
      },
    });
  }

  function handleSetDone(): void {
    const completeSet = (): void => dispatch({ type: 'completeSet' });
    if (hasCount || assumesTarget) completeSet();
    else if (!isPrimaryActionLocked(store.getState().state, clock.now())) requestCount(completeSet);
  }

  return (
    <View className="gap-2.5 px-screen pb-3">
      <ButtonRow>
        <RowButton
          label={t('runner.reps.undo')}
          icon={Undo2}

          isDisabled={!hasCount}
          onPress={() => dispatch({ type: 'undoRep' })}
        />
        <RowButton
          label={t('runner.reps.enter')}
          icon={Keyboard}

          isDisabled={!isCounting}
          onPress={requestCount}
        />
      </ButtonRow>
      <Button
        label={
          assumesTarget ? t('runner.reps.setDoneWithTarget', { target }) : t('runner.reps.setDone')
        }
        isDisabled={!isCounting}
        onPress={handleSetDone}
      />
    </View>
  );
}

type RepSetProps = NumberRequestProps & {
  /** The first set starts by itself once this is true. */
  canStart: boolean;
  isHandsFree: boolean;
};

export function RepSet({ canStart, isHandsFree, onRequestNumber }: RepSetProps): ReactNode {
  const dispatch = useSession(session => session.dispatch);
  const phaseName = useSession(({ state }) => state.phase.name);
  const { hasSensorTimedOut, isSensorCovered } = useHandsFreeCounting(
    isHandsFree && phaseName === 'counting',
  );

  useEffect(() => {
    if (canStart && phaseName === 'ready') dispatch({ type: 'startSet' });
  }, [canStart, dispatch, phaseName]);

  function handleCount(): void {
    // A nose that touches the pad also covers the sensor, which counts that rep. During the
    // countdown the sensor is off and cannot tell.
    const isLeftToSensor = isHandsFree && (phaseName !== 'counting' || isSensorCovered());
    if (!isLeftToSensor) dispatch({ type: 'countRep' });
  }

  const handsFreeHint = t(
    hasSensorTimedOut ? 'runner.handsFree.timeoutHint' : 'runner.handsFree.hint',
  );
  return (
    <>
      <RepPad onCount={handleCount}>
        <SetRing hint={isHandsFree ? handsFreeHint : t('runner.reps.hint')} />
      </RepPad>
      <RepControls onRequestNumber={onRequestNumber} />
    </>
  );
}
