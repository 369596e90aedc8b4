import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { usePalette } from '@/ui/usePalette';

import { PLOT_HEIGHT, type PlotPoint } from './baselineLayout';

const STROKE_WIDTH = 3;
const MARKER_RADIUS = 5;

type BaselineLineProps = {
  width: number;
  points: PlotPoint[];
  markers: PlotPoint[];
  selected: PlotPoint;
};

/** The line, the area below it, the markers and the selection. */
export function BaselineLine({ width, points, markers, selected }: BaselineLineProps): ReactNode {
  const { accent, feature, outline } = usePalette();
  const gradientId = useId();
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${points[0]?.x},${PLOT_HEIGHT} ${line} ${points.at(-1)?.x},${PLOT_HEIGHT}`;
  const strokeProps = { stroke: accent, strokeWidth: STROKE_WIDTH };
  const guideProps = { stroke: outline, strokeDasharray: '2 4' };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0.36} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={area} fill={`url(#${gradientId})`} />
      {points.length === 1 && (
        <Line {...guideProps} x1={0} x2={width} y1={selected.y} y2={selected.y} />
      )}
      <Line {...guideProps} x1={selected.x} x2={selected.x} y1={selected.y} y2={PLOT_HEIGHT} />
      <Polyline {...strokeProps} points={line} fill="none" strokeLinejoin="round" />
      {markers.map(({ x, y }) => (
        <Circle {...strokeProps} key={x} cx={x} cy={y} r={MARKER_RADIUS} fill={feature} />
      ))}
      <Circle {...strokeProps} cx={selected.x} cy={selected.y} r={MARKER_RADIUS} fill={accent} />
    </Svg>
  );
}
