import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ensureNotificationPermission } from '@/application/notificationPermission';
import { logDeviceError } from '@/application/runtime';
import { useHasProximitySensor } from '@/hooks/useHasProximitySensor';
import { usePreference } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { ScreenFrame } from '@/ui/Screen';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession, useSessionStore } from '../sessionContext';
import { HandsFreeGuide } from './HandsFreeGuide';
import { HoldSet } from './HoldSet';
import { QuitGuard } from './QuitGuard';
import { RepSet } from './RepSet';
import { RestView } from './RestView';
import { RunnerHeader } from './RunnerHeader';
import { useSessionTimer } from './useSessionTimer';

/** Asks for the notification permission before the first set of a session with rests. */
function useIsPermissionSettled(): boolean {
  const runtime = useRuntime();
  const store = useSessionStore();
  const [isSettled, setIsSettled] = useState(() => {
    const { kind, phase, results } = store.getState().state;
    return kind !== 'train' || phase.name !== 'ready' || results.length > 0;
  });

  useEffect(() => {
    if (isSettled) return;
    void ensureNotificationPermission(runtime)
      .catch(logDeviceError)
      .then(() => setIsSettled(true));
  }, [isSettled, runtime]);

  return isSettled;
}

export function RunnerView({ onRequestNumber }: NumberRequestProps): ReactNode {
  const { keepAwake } = useRuntime();
  const { unit, pushUpSensor } = useSession(({ plan }) => plan.activity);
  const isResting = useSession(({ state }) => state.phase.name === 'resting');
  const isPermissionSettled = useIsPermissionSettled();
  const hasSensor = useHasProximitySensor();
  const isHandsFreeAvailable = pushUpSensor && hasSensor === true;
  const isHandsFree = usePreference('handsFree') && isHandsFreeAvailable;
  const hasSeenGuide = usePreference('hasSeenHandsFreeGuide');

  useSessionTimer(useSessionStore());
  useEffect(() => keepAwake.activate(), [keepAwake]);

  function renderPhase(): ReactNode {
    if (isResting) return <RestView onRequestNumber={onRequestNumber} />;
    if (unit === 'seconds') return <HoldSet onRequestNumber={onRequestNumber} />;
    if (isHandsFree && !hasSeenGuide) return <HandsFreeGuide />;
    return (
      <RepSet
        canStart={isPermissionSettled && hasSensor !== undefined}
        isHandsFree={isHandsFree}
        onRequestNumber={onRequestNumber}
      />
    );
  }

  return (
    <ScreenFrame>
      <StatusBar style="light" />
      <View className="flex-1 overflow-hidden">
        <View className="z-10 gap-3 px-screen pt-2">
          <RunnerHeader hasHandsFreeSwitch={isHandsFreeAvailable && hasSeenGuide && !isResting} />
          <QuitGuard />
        </View>
        {renderPhase()}
      </View>
    </ScreenFrame>
  );
}
