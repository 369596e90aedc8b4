import { buildBaselinePoints } from './baselineSeries';

const buildPoints = entries =>
  buildBaselinePoints(entries.map(([date, value]) => ({ date, value, source: 'test' })));

test('points are spaced by time, not by their index', () => {
  const points = buildPoints([
    ['2027-01-01', 10],
    ['2027-01-02', 30],
    ['2027-01-11', 20],
  ]);

  expect(points).toMatchObject([
    { timeFraction: 0, valueFraction: 0 },
    { timeFraction: 0.1, valueFraction: 1 },
    { timeFraction: 1, valueFraction: 0.5 },
  ]);
});

test('a single point is centered', () => {
  expect(buildPoints([['2027-01-01', 10]])).toMatchObject([
    { timeFraction: 0.5, valueFraction: 0.5 },
  ]);
});

test('two points of one date divide that day', () => {
  const points = buildPoints([
    ['2027-01-01', 10],
    ['2027-01-01', 12],
    ['2027-01-03', 14],
  ]);

  expect(points.map(point => point.timeFraction)).toEqual([0, 0.25, 1]);
});
