import { memo, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { durationsMs, fireColors } from '@/ui/tokens';

import { buildFlamePath, CANVAS_RADIUS, getSpark, type FlameLayer } from './flamePath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const FIRE_VIEW_BOX = `${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${2 * CANVAS_RADIUS} ${2 * CANVAS_RADIUS}`;

const LAYERS = [
  { color: fireColors.outer, tongueCount: 21, maxHeight: 94, seed: 0.11 },
  { color: fireColors.middle, tongueCount: 24, maxHeight: 62, seed: 0.37 },
  { color: fireColors.inner, tongueCount: 29, maxHeight: 34, seed: 0.59 },
];
const SPARK_INDEXES = Array.from({ length: 10 }, (_, index) => index);

/** The CPU redraws the paths on every frame, so they are drawn small and scaled up on the GPU. */
const UPSCALE = 2;
const UPSCALE_STYLE = { transform: [{ scale: UPSCALE }] };

const LOOP_DURATION_MS = 9000;
/** The height of the flames at the lowest intensity, and what a flare adds, as fractions of the full height. */
const MIN_SCALE = 0.3;
const FLARE_SCALE = 0.25;

type AnimationProps = { time: SharedValue<number>; scale: Readonly<SharedValue<number>> };

function Layer({
  layer,
  time,
  scale,
}: AnimationProps & { layer: FlameLayer & { color: string } }): ReactNode {
  const pathProps = useAnimatedProps(() => ({ d: buildFlamePath(layer, time.get(), scale.get()) }));
  return <AnimatedPath fill={layer.color} fillRule="evenodd" animatedProps={pathProps} />;
}

function SparkDot({
  index,
  pointsPerUnit,
  time,
  scale,
}: AnimationProps & { index: number; pointsPerUnit: number }): ReactNode {
  const style = useAnimatedStyle(() => {
    const { x, y, opacity } = getSpark(index, time.get(), scale.get());
    return {
      opacity: opacity * Math.min(1, scale.get()),
      transform: [{ translateX: x * pointsPerUnit }, { translateY: y * pointsPerUnit }],
    };
  });
  return (
    <Animated.View className="absolute" style={style}>
      <View className={`rounded-full bg-highlight ${index % 3 === 0 ? 'size-1.5' : 'size-1'}`} />
    </Animated.View>
  );
}

/** Memoized, because a rep changes only the shared values. */
const FlameDrawing = memo(function FlameDrawing({
  size,
  time,
  scale,
}: AnimationProps & { size: number }): ReactNode {
  return (
    <View testID="fire-flames" className="absolute inset-0 items-center justify-center">
      <View style={UPSCALE_STYLE}>
        <Svg width={size / UPSCALE} height={size / UPSCALE} viewBox={FIRE_VIEW_BOX}>
          {LAYERS.map(layer => (
            <Layer key={layer.color} layer={layer} time={time} scale={scale} />
          ))}
        </Svg>
      </View>
      {SPARK_INDEXES.map(index => (
        <SparkDot
          key={index}
          index={index}
          pointsPerUnit={size / (2 * CANVAS_RADIUS)}
          time={time}
          scale={scale}
        />
      ))}
    </View>
  );
});

type FlamesProps = { size: number; intensity: number; flareTrigger: number };

/** Three flickering layers and their sparks, animated on the UI thread. */
export function Flames({ size, intensity, flareTrigger }: FlamesProps): ReactNode {
  const time = useSharedValue(0);
  const height = useSharedValue(0);
  const flare = useSharedValue(0);
  const scale = useDerivedValue(() => height.get() + FLARE_SCALE * flare.get());

  useEffect(() => {
    time.set(
      withRepeat(
        withTiming(2 * Math.PI, { duration: LOOP_DURATION_MS, easing: Easing.linear }),
        -1,
      ),
    );
    return () => cancelAnimation(time);
  }, [time]);

  useEffect(() => {
    height.set(
      withTiming(MIN_SCALE + (1 - MIN_SCALE) * intensity, { duration: durationsMs.medium }),
    );
  }, [height, intensity]);

  useEffect(() => {
    flare.set(
      withSequence(
        withTiming(1, { duration: durationsMs.fast }),
        withTiming(0, { duration: durationsMs.slow }),
      ),
    );
  }, [flare, flareTrigger]);

  return <FlameDrawing size={size} time={time} scale={scale} />;
}
