import fc from 'fast-check';

import { detectRep, INITIAL_REP_DETECTOR } from './repDetector';

function listRepTimes(readings) {
  let detector = INITIAL_REP_DETECTOR;
  return readings.flatMap(reading => {
    const result = detectRep(detector, reading);
    detector = result.detector;
    return result.isRep ? [reading.at] : [];
  });
}

const buildNear = at => ({ isNear: true, at });
const buildFar = at => ({ isNear: false, at });

test.each([
  ['150 ms near is a rep', [buildNear(0), buildFar(150)], [150]],
  ['149 ms near is below the minimum duration', [buildNear(0), buildFar(149)], []],
  ['an initial far reading is not a rep', [buildFar(500)], []],
  [
    'a repeated near reading does not restart the near duration',
    [buildNear(0), buildNear(100), buildFar(200)],
    [200],
  ],
  [
    'a rep 399 ms after the last is dropped',
    [buildNear(0), buildFar(200), buildNear(300), buildFar(599)],
    [200],
  ],
  [
    'a rep 400 ms after the last counts',
    [buildNear(0), buildFar(200), buildNear(300), buildFar(600)],
    [200, 600],
  ],
])('%s', (_description, readings, expected) => {
  expect(listRepTimes(readings)).toEqual(expected);
});

test('no two reps are less than 400 ms apart', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat(500)), { size: 'medium' }), samples => {
      let at = 0;
      const repTimes = listRepTimes(
        samples.map(([isNear, delayMs]) => ({ isNear, at: (at += delayMs) })),
      );
      return repTimes.slice(1).every((time, index) => time - repTimes[index] >= 400);
    }),
  );
});
