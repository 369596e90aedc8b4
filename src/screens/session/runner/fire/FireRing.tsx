import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useIsMotionReduced } from '@/ui/motion';
import { fireColors } from '@/ui/tokens';

import { CANVAS_RADIUS, RING_RADIUS } from './flamePath';
import { FIRE_VIEW_BOX, Flames } from './Flames';

const RING_OFFSET = RING_RADIUS / CANVAS_RADIUS;
const GLOW_STOPS = [
  { offset: RING_OFFSET * 0.62, opacity: 0 },
  { offset: RING_OFFSET, opacity: 0.62 },
  { offset: RING_OFFSET * 1.35, opacity: 0.24 },
  { offset: RING_OFFSET * 1.7, opacity: 0.07 },
  { offset: 1, opacity: 0 },
];
const MIN_GLOW_OPACITY = 0.5;

const Glow = memo(function Glow({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={FIRE_VIEW_BOX}>
      <Defs>
        <RadialGradient id="fireGlow">
          {GLOW_STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={fireColors.glow} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={CANVAS_RADIUS} fill="url(#fireGlow)" />
    </Svg>
  );
});

type FireRingProps = {
  diameter: number;
  /** Above 0, up to 1. */
  intensity: number;
  /** The flames flare whenever this changes. */
  flareTrigger: number;
};

/** The fire around the progress ring. Under reduced motion, only its static glow is drawn. */
export function FireRing({ diameter, intensity, flareTrigger }: FireRingProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const size = diameter / RING_OFFSET;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute"
      style={{ width: size, height: size }}
    >
      <View
        testID="fire-glow"
        style={{ opacity: MIN_GLOW_OPACITY + (1 - MIN_GLOW_OPACITY) * intensity }}
      >
        <Glow size={size} />
      </View>
      {!isMotionReduced && <Flames size={size} intensity={intensity} flareTrigger={flareTrigger} />}
    </View>
  );
}
