import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { getCurrentTarget, getCurrentValue } from '@/domain/session/state';
import { t } from '@/i18n/translate';

import { useSession } from '../sessionContext';

const PAD_ACTIONS = [{ name: 'activate' }];

/** Fingers that land within this time of each other are one tap. */
const MULTI_TOUCH_WINDOW_MS = 150;

type RepPadProps = { onCount: () => void; children: ReactNode };

/** Counts at touch-down, without the delays of a Pressable, and also while another finger rests on it. */
export function RepPad({ onCount, children }: RepPadProps): ReactNode {
  const count = useSession(({ state }) => getCurrentValue(state));
  const goal = useSession(({ state }) => getCurrentTarget(state));
  const lastTouchAtRef = useRef(-Infinity);

  function handleTouchStart({ nativeEvent: { touches, timestamp } }: GestureResponderEvent): void {
    const isSameTap =
      touches.length > 1 && timestamp - lastTouchAtRef.current < MULTI_TOUCH_WINDOW_MS;
    lastTouchAtRef.current = timestamp;
    if (!isSameTap) onCount();
  }

  // The margin leaves the screen's edges to the system's back gesture, which must not count a rep.
  return (
    <View
      accessible
      role="button"
      aria-label={t(goal > 0 ? 'runner.reps.pad' : 'runner.reps.padWithoutGoal', {
        value: count,
        goal,
      })}
      accessibilityActions={PAD_ACTIONS}
      onAccessibilityAction={onCount}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchStart}
      className="mx-7 flex-1 select-none"
    >
      <View pointerEvents="none" className="-mx-7 flex-1">
        {children}
      </View>
    </View>
  );
}
