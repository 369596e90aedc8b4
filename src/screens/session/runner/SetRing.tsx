import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getFireExcess, getFireIntensity } from '@/domain/session/fire';
import { getCurrentTarget, getCurrentValue, getRemainingSec } from '@/domain/session/state';
import { formatDuration } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { useIsMotionReduced } from '@/ui/motion';
import { Text } from '@/ui/Text';
import { durationsMs } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useSession } from '../sessionContext';
import { FireRing } from './fire/FireRing';
import { ProgressRing } from './ProgressRing';
import { RingNumeral } from './RingNumeral';
import { useDiameter } from './useDiameter';

// The ratios leave room for the flames.
const RING_LIMITS = { min: 116, max: 290, widthRatio: 0.7, heightRatio: 0.68 };
const LARGE_RING_DIAMETER = 180;
const PULSE_SCALE = 0.08;

function Pulse({ trigger, children }: { trigger: number; children: ReactNode }): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const pulse = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: 1 + PULSE_SCALE * pulse.get() }] }));

  useEffect(() => {
    if (isMotionReduced || trigger === 0) return;
    pulse.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: durationsMs.medium })),
    );
  }, [isMotionReduced, pulse, trigger]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

function Counter({ diameter }: { diameter: number }): ReactNode {
  const isHold = useSession(({ state }) => state.unit === 'seconds');
  const value = useSession(({ state }) => getCurrentValue(state));
  const goal = useSession(({ state }) => getCurrentTarget(state));
  const countdownSec = useSession(({ state }) => getRemainingSec(state));
  const formatValue = isHold ? formatDuration : String;
  const goalText = goal > 0 ? t('runner.ofGoal', { goal: formatValue(goal) }) : t('runner.noGoal');
  const isCountdown = countdownSec > 0;

  return (
    <View accessible={isHold} role={isHold ? 'timer' : undefined} className="items-center">
      <Pulse trigger={isHold ? countdownSec : countdownSec || value}>
        <RingNumeral
          text={isCountdown ? String(countdownSec) : formatValue(value)}
          color={isCountdown ? 'accentText' : 'foreground'}
          diameter={diameter}
        />
      </Pulse>
      <Text variant={diameter >= LARGE_RING_DIAMETER ? 'figureTitle' : 'figure'} color="muted">
        {isCountdown ? t('runner.getReady') : goalText}
      </Text>
    </View>
  );
}

function Hint({ hint }: { hint: string }): ReactNode {
  const excess = useSession(({ state }) =>
    state.phase.name === 'confirmingHold' ? 0 : getFireExcess(state),
  );
  const pastGoalText = excess > 0 ? t('runner.pastGoal', { count: excess }) : null;
  useAnnouncement(pastGoalText);
  return (
    <View className="min-h-16 justify-center px-screen pb-2">
      <Text
        variant={pastGoalText ? 'figureTitle' : 'body'}
        color={pastGoalText ? 'highlight' : 'muted'}
        className="text-center"
      >
        {pastGoalText ?? hint}
      </Text>
    </View>
  );
}

function Ring({ diameter }: { diameter: number }): ReactNode {
  const isHolding = useSession(({ state }) => state.phase.name === 'holding');
  const value = useSession(({ state }) => getCurrentValue(state));
  const goal = useSession(({ state }) => getCurrentTarget(state));
  const intensity = useSession(({ state }) => getFireIntensity(state));
  return (
    <>
      {intensity > 0 && <FireRing diameter={diameter} intensity={intensity} flareTrigger={value} />}
      <ProgressRing
        diameter={diameter}
        value={value}
        goal={goal}
        isTimed={isHolding}
        isOnFire={intensity > 0}
      />
    </>
  );
}

/** The running set. `Ring`, `Counter` and `Hint` subscribe separately, so a rep renders nothing else. */
export function SetRing({ hint }: { hint: string }): ReactNode {
  const { diameter, onLayout } = useDiameter(RING_LIMITS);
  return (
    <View className="flex-1">
      <View onLayout={onLayout} className="flex-1">
        <View className="absolute inset-0 items-center justify-center pt-[10%]">
          <View
            className="items-center justify-center"
            style={{ width: diameter, height: diameter }}
          >
            <Ring diameter={diameter} />
            <Counter diameter={diameter} />
          </View>
        </View>
      </View>
      <Hint hint={hint} />
    </View>
  );
}
