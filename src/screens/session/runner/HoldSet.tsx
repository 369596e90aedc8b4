import Keyboard from 'lucide-react-native/icons/keyboard';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCurrentValue } from '@/domain/session/state';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession, useSessionStore } from '../sessionContext';
import { SetRing } from './SetRing';

export function HoldSet({ onRequestNumber }: NumberRequestProps): ReactNode {
  const store = useSessionStore();
  const { dispatch } = store.getState();
  const phaseName = useSession(({ state }) => state.phase.name);
  const completeSet = (): void => dispatch({ type: 'completeSet' });

  function requestTime(): void {
    onRequestNumber({
      title: t('runner.hold.askTime'),
      initialValue: getCurrentValue(store.getState().state),
      onSubmit: value => dispatch({ type: 'enterValue', value }),
    });
  }

  function renderControls(): ReactNode {
    if (phaseName === 'ready') {
      return (
        <Button
          label={t('runner.hold.start')}
          icon={Play}
          size="large"
          onPress={() => dispatch({ type: 'startSet' })}
        />
      );
    }
    if (phaseName !== 'confirmingHold') {
      return (
        <Button
          label={t('runner.hold.stop')}
          icon={Square}
          size="large"
          isDisabled={phaseName === 'countdown'}
          onPress={completeSet}
        />
      );
    }
    return (
      <>
        <Button
          label={t('runner.hold.change')}
          icon={Keyboard}
          variant="secondary"
          size="compact"
          onPress={requestTime}
        />
        <Button label={t('runner.hold.confirm')} onPress={completeSet} />
      </>
    );
  }

  const activeHint = t(
    phaseName === 'confirmingHold' ? 'runner.hold.confirmHint' : 'runner.hold.hint',
  );
  return (
    <>
      <SetRing hint={phaseName === 'ready' ? t('runner.hold.readyHint') : activeHint} />
      <View className="gap-2.5 px-screen pb-3">{renderControls()}</View>
    </>
  );
}
