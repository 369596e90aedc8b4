import fc from 'fast-check';

import { shiftDate } from '@/domain/localDate';
import { buildBaselinePoints } from '@/domain/statistics/baselineSeries';

import { findNearestIndex, LABEL_WIDTH, layOutPoints, pickAnnotations } from './baselineLayout';

const NARROWEST_CHART_WIDTH = 242;

/** Up to ten years of points, of which some may share a date. */
const plotPointsArbitrary = fc
  .array(fc.nat(20), { minLength: 2, maxLength: 180, size: 'max' })
  .map(gaps => {
    let date = '2017-01-01';
    const entries = gaps.map(gap => ({ date: (date = shiftDate(date, gap)), value: gap + 1 }));
    return layOutPoints(buildBaselinePoints(entries), NARROWEST_CHART_WIDTH);
  });

test('both ends have a date label, and no two date labels overlap', () => {
  fc.assert(
    fc.property(plotPointsArbitrary, points => {
      const { dateLabels } = pickAnnotations(points, points[0]);
      const xs = dateLabels.map(point => point.x).sort((a, b) => a - b);

      expect([xs[0], xs.at(-1)]).toEqual([points[0].x, points.at(-1).x]);
      xs.slice(1).forEach((x, index) => expect(x - xs[index]).toBeGreaterThanOrEqual(LABEL_WIDTH));
    }),
  );
});

test('a tap on any point selects it and labels its value', () => {
  fc.assert(
    fc.property(plotPointsArbitrary, fc.nat(), (points, seed) => {
      const point = points[seed % points.length];

      const selected = points[findNearestIndex(points, point.x)];

      expect(selected).toBe(point);
      expect(pickAnnotations(points, selected).valueLabels).toContain(point);
    }),
  );
});
