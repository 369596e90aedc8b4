import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LocalDate } from '@/domain/localDate';
import type { BaselinePoint } from '@/domain/statistics/baselineSeries';
import { Text } from '@/ui/Text';

import {
  findNearestIndex,
  LABEL_WIDTH,
  layOutPoints,
  pickAnnotations,
  PLOT_HEIGHT,
  type PlotPoint,
} from './baselineLayout';
import { BaselineLine } from './BaselineLine';

/** A drag scrubs once it has moved this far sideways, so a vertical drag still scrolls. */
const SCRUB_THRESHOLD = 8;

type BaselineChartProps = {
  points: BaselinePoint[];
  spokenLabel: string;
  formatAxisDate: (date: LocalDate) => string;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

type PlotProps = Pick<BaselineChartProps, 'formatAxisDate'> & {
  width: number;
  points: PlotPoint[];
  selected: PlotPoint;
};

function Plot({ width, points, selected, formatAxisDate }: PlotProps): ReactNode {
  const { dateLabels, valueLabels, markers } = pickAnnotations(points, selected);
  return (
    <View className="pointer-events-none absolute inset-0">
      <BaselineLine width={width} points={points} markers={markers} selected={selected} />
      {valueLabels.map(({ x, y, value }) => (
        <View
          key={x}
          className="absolute -mt-7 items-center"
          style={{ left: x - LABEL_WIDTH / 2, top: y, width: LABEL_WIDTH }}
        >
          <Text variant="figure" className="rounded-sm bg-feature px-0.5">
            {value}
          </Text>
        </View>
      ))}
      {dateLabels.map(({ x, date }) => (
        <Text
          key={x}
          variant="figureSmallLight"
          color="muted"
          className="absolute bottom-0 text-center"
          style={{ left: x - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
        >
          {formatAxisDate(date)}
        </Text>
      ))}
    </View>
  );
}

/** A tap or a sideways drag selects the point nearest in time. */
export function BaselineChart({
  points,
  spokenLabel,
  formatAxisDate,
  selectedIndex,
  onSelect,
}: BaselineChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const plotPoints = useMemo(() => layOutPoints(points, width), [points, width]);
  const selected = plotPoints[selectedIndex];

  const gesture = useMemo(() => {
    const selectNearest = ({ x }: { x: number }): void => onSelect(findNearestIndex(plotPoints, x));
    return Gesture.Race(
      Gesture.Tap().withTestId('baseline-tap').runOnJS(true).onStart(selectNearest),
      Gesture.Pan()
        .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
        .runOnJS(true)
        .onUpdate(selectNearest),
    );
  }, [plotPoints, onSelect]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={spokenLabel}
        collapsable={false}
        className="pb-4.5"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ height: PLOT_HEIGHT }} />
        {selected && width > 0 && (
          <Plot
            width={width}
            points={plotPoints}
            selected={selected}
            formatAxisDate={formatAxisDate}
          />
        )}
      </View>
    </GestureDetector>
  );
}
