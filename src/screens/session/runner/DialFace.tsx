import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useEasedValue } from '@/ui/motion';
import { usePalette } from '@/ui/usePalette';

const SECONDS_PER_TURN = 60;
const DEGREES_PER_SECOND = 360 / SECONDS_PER_TURN;

// In units of a view box that runs from -50 to 50.
const VIEW_BOX = '-50 -50 100 100';
const TICK_RADII = { outer: 47.5, minor: 42, major: 39.5 };
const TICK_STYLE = { strokeWidth: 1.4, strokeLinecap: 'round' } as const;
const KNOB = { cy: -44.3, r: 5.6 };

const TICK_PATHS = Array.from({ length: SECONDS_PER_TURN }, (_, second) => {
  const angle = (2 * Math.PI * second) / SECONDS_PER_TURN;
  const formatPoint = (radius: number): string =>
    `${(Math.sin(angle) * radius).toFixed(2)} ${(-Math.cos(angle) * radius).toFixed(2)}`;
  return `M${formatPoint(second % 5 === 0 ? TICK_RADII.major : TICK_RADII.minor)}L${formatPoint(TICK_RADII.outer)}`;
});

type DialFaceProps = { diameter: number; remainingSec: number };

/** One turn is one minute. Above a minute, the ticks of the earlier turns show dimmed. */
export function DialFace({ diameter, remainingSec }: DialFaceProps): ReactNode {
  const palette = usePalette();
  const angle = useEasedValue(remainingSec * DEGREES_PER_SECOND);
  const knobStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const litTickCount = remainingSec % SECONDS_PER_TURN || SECONDS_PER_TURN;
  const hasFullTurn = remainingSec > SECONDS_PER_TURN;

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={diameter} height={diameter} viewBox={VIEW_BOX}>
        <Path
          d={TICK_PATHS.join('')}
          {...TICK_STYLE}
          stroke={hasFullTurn ? palette.accent : palette.outline}
          strokeOpacity={0.4}
        />
        <Path
          d={TICK_PATHS.slice(0, litTickCount).join('')}
          {...TICK_STYLE}
          stroke={palette.accent}
        />
      </Svg>
      <Animated.View className="absolute inset-0" style={knobStyle}>
        <Svg width={diameter} height={diameter} viewBox={VIEW_BOX}>
          <Circle {...KNOB} fill={palette.foreground} />
        </Svg>
      </Animated.View>
    </View>
  );
}
