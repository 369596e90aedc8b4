import fc from 'fast-check';

import { INITIAL_DIAL_DRAG, moveDial } from './dial';

function toPoint(degrees) {
  const angle = (degrees * Math.PI) / 180;
  return { x: 100 * Math.sin(angle), y: -100 * Math.cos(angle) };
}

function countSteps(points) {
  let drag = INITIAL_DIAL_DRAG;
  let total = 0;
  for (const point of points) {
    const result = moveDial(drag, point);
    drag = result.drag;
    total += result.stepCount;
  }
  return total;
}

test('a drag gives one step per 30°, from any start, in either direction, over any number of turns', () => {
  fc.assert(
    fc.property(fc.nat(359), fc.integer({ min: -60, max: 60 }), (startAngle, stepCount) => {
      const points = Array.from({ length: Math.abs(stepCount) * 3 + 1 }, (_, index) =>
        toPoint(startAngle + Math.sign(stepCount) * index * 10),
      );
      return countSteps(points) === stepCount;
    }),
  );
});

test('a drag through the center gives no step', () => {
  expect(countSteps([toPoint(0), { x: 1, y: 0 }, toPoint(170)])).toBe(0);
});
