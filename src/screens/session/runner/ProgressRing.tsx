import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useEasedValue, useIsMotionReduced } from '@/ui/motion';
import { fireColors } from '@/ui/tokens';
import { usePalette } from '@/ui/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In units of a 100 × 100 view box.
const STROKE_WIDTH = 6.6;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A set without a goal fills the ring halfway at this value, and never completely. */
const OPEN_SET_MIDPOINT = 20;

const SECOND_TIMING = { duration: 1000, easing: Easing.linear };

type ArcProps = { diameter: number; fraction: number; isSweeping: boolean; isOnFire: boolean };

/** Memoized, because the ring stays full past the goal. */
const Arc = memo(function Arc({ diameter, fraction, isSweeping, isOnFire }: ArcProps): ReactNode {
  const palette = usePalette();
  const progress = useEasedValue(fraction, isSweeping ? SECOND_TIMING : undefined);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View aria-hidden className="absolute -rotate-90">
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle {...CIRCLE} stroke={palette.inset} />
        <AnimatedCircle
          {...CIRCLE}
          stroke={isOnFire ? fireColors.ring : palette.accent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
});

type ProgressRingProps = Pick<ArcProps, 'diameter' | 'isOnFire'> & {
  value: number;
  goal: number;
  isTimed: boolean;
};

export function ProgressRing({ value, goal, isTimed, ...arcProps }: ProgressRingProps): ReactNode {
  // A timer sweeps toward the next second, so that the ring arrives together with the digits.
  const isSweeping = !useIsMotionReduced() && isTimed;
  const shownValue = isSweeping ? value + 1 : value;
  const fraction =
    goal > 0 ? Math.min(1, shownValue / goal) : shownValue / (shownValue + OPEN_SET_MIDPOINT);
  return <Arc {...arcProps} fraction={fraction} isSweeping={isSweeping} />;
}
