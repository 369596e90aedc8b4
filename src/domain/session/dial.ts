/** The rest dial adds or removes one step for every this many degrees of rotation. */
const DEGREES_PER_STEP = 30;

/** Near the center, a small movement is a large angle, so touches within this distance are ignored. */
const MIN_RADIUS = 24;

export type DialDrag = {
  /** The angle of the previous touch, clockwise from the top. */
  angle: number | null;
  /** The rotation that has not yet produced a step. */
  remainder: number;
};

export const INITIAL_DIAL_DRAG: DialDrag = { angle: null, remainder: 0 };

/** Moves the drag to `point`, relative to the dial's center. `stepCount` is positive for clockwise. */
export function moveDial(
  drag: DialDrag,
  point: { x: number; y: number },
): { drag: DialDrag; stepCount: number } {
  if (Math.hypot(point.x, point.y) < MIN_RADIUS)
    return { drag: { ...drag, angle: null }, stepCount: 0 };
  const angle = (Math.atan2(point.x, -point.y) * 180) / Math.PI;
  const shortestTurn = ((angle - (drag.angle ?? angle) + 540) % 360) - 180;
  const rotation = drag.remainder + shortestTurn;
  const stepCount = Math.round(rotation / DEGREES_PER_STEP);
  return { drag: { angle, remainder: rotation - stepCount * DEGREES_PER_STEP }, stepCount };
}
