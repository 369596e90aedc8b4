import type { BaselinePoint } from '@/domain/statistics/baselineSeries';

export const PLOT_HEIGHT = 112;
export const LABEL_WIDTH = 60;

/** Leaves room for the labels of the outermost points. */
const PLOT_INSET = { horizontal: 24, top: 30, bottom: 14 };
const MIN_VALUE_LABEL_GAP = 30;

/** Above this many points, only the labelled ones have a marker. */
const MAX_MARKER_COUNT = 12;

export type PlotPoint = BaselinePoint & { x: number; y: number };

type Annotations = { dateLabels: PlotPoint[]; valueLabels: PlotPoint[]; markers: PlotPoint[] };

export function layOutPoints(points: BaselinePoint[], width: number): PlotPoint[] {
  const { horizontal, top, bottom } = PLOT_INSET;
  return points.map(point => ({
    ...point,
    x: horizontal + point.timeFraction * (width - 2 * horizontal),
    y: top + (1 - point.valueFraction) * (PLOT_HEIGHT - top - bottom),
  }));
}

/** Keeps each candidate that is at least `minGap` from all earlier kept ones. */
function pickSpacedPoints(candidates: PlotPoint[], minGap: number): PlotPoint[] {
  const picked: PlotPoint[] = [];
  for (const candidate of candidates) {
    if (picked.every(point => Math.abs(point.x - candidate.x) >= minGap)) picked.push(candidate);
  }
  return picked;
}

/** Chooses labels that do not overlap. Both ends have a date, and `selected` has its value. */
export function pickAnnotations(points: PlotPoint[], selected: PlotPoint): Annotations {
  const endsFirst = [...points.slice(-1), ...points];
  const dateLabels = pickSpacedPoints(endsFirst, LABEL_WIDTH);
  const isSparse = points.length <= MAX_MARKER_COUNT;
  const valueLabels = pickSpacedPoints(
    [selected, ...(isSparse ? endsFirst : dateLabels)],
    MIN_VALUE_LABEL_GAP,
  );
  return { dateLabels, valueLabels, markers: isSparse ? points : valueLabels };
}

export function findNearestIndex(points: PlotPoint[], x: number): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
