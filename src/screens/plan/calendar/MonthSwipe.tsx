import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag that leaves this distance vertically first belongs to the scroll view. */
const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

type MonthSwipeProps = { onShift: (monthCount: number) => void; children: ReactNode };

/** Calendar's own swipe calls into its default header, so it does nothing with a custom one. */
export function MonthSwipe({ onShift, children }: MonthSwipeProps): ReactNode {
  const gesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE)
        onShift(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
