import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { hasSpokenCountdown } from '@/domain/session/cues';
import { INITIAL_DIAL_DRAG, moveDial } from '@/domain/session/dial';
import { COUNTDOWN_SEC, getRemainingSec, REST_RANGE_SEC } from '@/domain/session/state';
import { formatDuration, formatSpokenAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

import { useSession } from '../sessionContext';
import { DialFace } from './DialFace';
import { RingNumeral } from './RingNumeral';

const DIAL_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Below this diameter, the hint does not fit inside the ticks. */
const MIN_HINT_DIAMETER = 260;
const INNER_DIAMETER_RATIO = 0.9;

type RestDialProps = { diameter: number; onStep: (stepCount: number) => void };

export function RestDial({ diameter, onStep }: RestDialProps): ReactNode {
  const remainingSec = useSession(({ state }) => getRemainingSec(state));
  const isCountdown = useSession(
    ({ state }) => hasSpokenCountdown(state) && getRemainingSec(state) <= COUNTDOWN_SEC,
  );
  const dragRef = useRef(INITIAL_DIAL_DRAG);

  const gesture = useMemo(() => {
    function handleMove({ x, y }: { x: number; y: number }): void {
      const { drag, stepCount } = moveDial(dragRef.current, {
        x: x - diameter / 2,
        y: y - diameter / 2,
      });
      dragRef.current = drag;
      if (stepCount !== 0) onStep(stepCount);
    }
    return Gesture.Pan()
      .withTestId('rest-dial')
      .runOnJS(true)
      .minDistance(0)
      .onBegin(event => {
        dragRef.current = INITIAL_DIAL_DRAG;
        handleMove(event);
      })
      .onUpdate(handleMove);
  }, [diameter, onStep]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('runner.rest.dial')}
        aria-valuemin={REST_RANGE_SEC.min}
        aria-valuemax={REST_RANGE_SEC.max}
        aria-valuenow={remainingSec}
        aria-valuetext={t('runner.rest.dialValue', {
          amount: formatSpokenAmount(remainingSec, 'seconds'),
        })}
        accessibilityActions={DIAL_ACTIONS}
        onAccessibilityAction={event =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="items-center justify-center"
        style={{ width: diameter, height: diameter }}
      >
        <DialFace diameter={diameter} remainingSec={remainingSec} />
        <Text variant="figureSmall" color="muted" className="tracking-overline uppercase">
          {t(isCountdown ? 'runner.getReady' : 'runner.rest.title')}
        </Text>
        <RingNumeral
          text={isCountdown ? String(remainingSec) : formatDuration(remainingSec)}
          color={isCountdown ? 'accentText' : 'foreground'}
          diameter={diameter * INNER_DIAMETER_RATIO}
        />
        <Text variant="figureSmallLight" color="muted">
          {diameter >= MIN_HINT_DIAMETER && !isCountdown ? t('runner.rest.hint') : ' '}
        </Text>
      </View>
    </GestureDetector>
  );
}
