import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cx } from 'tailwind-variants';

import { useEasedValue } from '@/ui/motion';
import { Text } from '@/ui/Text';

import { MAX_WIDE_BAR_COUNT, type SetBar } from './setBars';

const SCREEN_LABELS = { wide: 'figureLarge', dense: 'figure' } as const;
const SHARE_LABELS = { wide: 'shareTitle', dense: 'figureTitle' } as const;

const SIZES = {
  /** At the end of a list row. */
  mini: { maxHeight: 28, minHeight: 3, barClassName: 'rounded-xs', labels: null },
  /** A picture of a method. */
  small: { maxHeight: 48, minHeight: 4, barClassName: 'rounded-sm', labels: null },
  regular: { maxHeight: 84, minHeight: 6, barClassName: 'rounded-bar', labels: SCREEN_LABELS },
  large: { maxHeight: 124, minHeight: 6, barClassName: 'rounded-bar', labels: SCREEN_LABELS },
  share: { maxHeight: 168, minHeight: 10, barClassName: 'rounded-tile', labels: SHARE_LABELS },
};

type Size = (typeof SIZES)[keyof typeof SIZES];

type SetBarChartProps = {
  bars: SetBar[];
  size?: keyof typeof SIZES;
  /** Bars ease to new values. Leave it off in lists, where it costs an animated value per bar. */
  isAnimated?: boolean;
  /** Makes each bar a button. */
  onPressBar?: (index: number) => void;
};

type BarProps = { height: number; className: string };

function AnimatedBar({ height, className }: BarProps): ReactNode {
  const easedHeight = useEasedValue(height);
  const style = useAnimatedStyle(() => ({ height: easedHeight.get() }));
  return (
    <Animated.View style={style}>
      <View className={`flex-1 ${className}`} />
    </Animated.View>
  );
}

function StaticBar({ height, className }: BarProps): ReactNode {
  return <View className={className} style={{ height }} />;
}

type ColumnProps = {
  bar: SetBar;
  maxValue: number;
  size: Size;
  isDense: boolean;
  isAnimated: boolean;
};

function Column({ bar, maxValue, size, isDense, isAnimated }: ColumnProps): ReactNode {
  const Bar = isAnimated ? AnimatedBar : StaticBar;
  const height = Math.max(size.minHeight, (size.maxHeight * (bar.value ?? 0)) / maxValue);
  const workColor = bar.isRecovery ? 'bg-accent/35' : 'bg-accent';
  const barElement = (
    <Bar
      height={height}
      className={`${size.barClassName} ${bar.value === null ? 'bg-inset' : workColor}`}
    />
  );
  if (!size.labels) return barElement;

  // The negative margins let a label be wider than its column.
  return (
    <>
      <Text
        variant={isDense ? size.labels.dense : size.labels.wide}
        color={bar.value === null ? 'muted' : 'foreground'}
        className="-mx-2 mb-1 text-center"
      >
        {bar.value ?? '–'}
      </Text>
      {barElement}
      {bar.caption !== undefined && (
        <Text
          variant={bar.isPastGoal ? 'figureSmall' : 'figureSmallLight'}
          color={bar.isPastGoal ? 'accentText' : 'muted'}
          className={cx('-mx-2 mt-1.5 text-center', bar.isPastGoal && 'dark:text-highlight')}
        >
          {bar.caption}
        </Text>
      )}
    </>
  );
}

/** Draws the sets of a session. Charts without labels are decorative and hidden from screen readers. */
export function SetBarChart({
  bars,
  size = 'regular',
  isAnimated = false,
  onPressBar,
}: SetBarChartProps): ReactNode {
  const hasLabels = SIZES[size].labels !== null;
  const isDense = bars.length > MAX_WIDE_BAR_COUNT;
  const maxValue = Math.max(1, ...bars.map(bar => bar.value ?? 0));
  const columnProps = { maxValue, size: SIZES[size], isDense, isAnimated };
  const labelledGapClassName = isDense ? 'gap-1' : 'gap-2';
  const gapClassName = hasLabels ? labelledGapClassName : 'gap-0.5';
  const className = cx('flex-row items-end', gapClassName, size === 'mini' && 'w-15');

  if (onPressBar) {
    return (
      <View className={className}>
        {bars.map((bar, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={bar.spokenLabel}
            onPress={() => onPressBar(index)}
            className="flex-1 justify-end self-stretch active:opacity-70"
          >
            <Column bar={bar} {...columnProps} />
          </Pressable>
        ))}
      </View>
    );
  }

  const accessibilityProps = hasLabels
    ? ({
        accessible: true,
        role: 'img',
        'aria-label': bars.map(bar => bar.spokenLabel).join('. '),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} className={className}>
      {bars.map((bar, index) => (
        <View key={index} className="flex-1">
          <Column bar={bar} {...columnProps} />
        </View>
      ))}
    </View>
  );
}
