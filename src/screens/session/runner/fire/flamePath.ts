// Coordinates have their origin at the ring's center, and the ring's outer radius is RING_RADIUS.

export const RING_RADIUS = 100;

/** Half the side of the square that holds the tallest flame and the glow. */
export const CANVAS_RADIUS = 220;

/** The flames start under the ring's stroke. */
const BASE_RADIUS = 96;

export type FlameLayer = { tongueCount: number; maxHeight: number; seed: number };

function getRandomFraction(seed: number): number {
  'worklet';
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** From -1 to 1. The frequencies are integers, so the value repeats when `time` wraps at 2π. */
function getFlicker(time: number, seed: number): number {
  'worklet';
  const frequency = 9 + Math.floor(getRandomFraction(seed) * 7);
  return (
    0.65 * Math.sin(time * frequency + seed * 2.4) +
    0.35 * Math.sin(time * (2 * frequency + 3) + seed)
  );
}

/** The point at `height` above the base circle, at `angle` clockwise from the top. Heat bends it upward. */
function formatPoint(angle: number, height: number, sway: number): string {
  'worklet';
  const bend = Math.min(0.75, height / 70);
  const radius = BASE_RADIUS + height * (1 - bend * 0.8);
  const x = Math.sin(angle) * radius + sway;
  const y = -Math.cos(angle) * radius - height * bend * 0.8;
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Flames are tallest at the top of the ring and shortest at the bottom. */
function getEnvelope(angle: number): number {
  'worklet';
  return 0.2 + 0.8 * ((1 + Math.cos(angle)) / 2) ** 1.05;
}

/** One layer of flames as an SVG path with a hole for the ring. Fill it with the even-odd rule. */
export function buildFlamePath(layer: FlameLayer, time: number, scale: number): string {
  'worklet';
  const step = (2 * Math.PI) / layer.tongueCount;
  const startAngle = Math.PI + layer.seed;
  const fullHeight = layer.maxHeight * scale;
  const getValleyHeight = (angle: number): number => 4 + 0.26 * fullHeight * getEnvelope(angle);

  let path = `M${formatPoint(startAngle, getValleyHeight(startAngle), 0)}`;
  for (let index = 0; index < layer.tongueCount; index += 1) {
    const seed = index + layer.seed * 100;
    const left = startAngle + index * step;
    const right = left + step;
    const middle = left + step / 2;
    const variation = 0.62 + 0.2 * getRandomFraction(seed + 0.5) + 0.22 * getFlicker(time, seed);
    const height = 4 + fullHeight * getEnvelope(middle) * variation;
    const sway = 0.15 * height * getFlicker(time, seed + 50);
    const valley = getValleyHeight(middle);
    const lowerControlHeight = valley + (height - valley) * 0.4;
    const upperControlHeight = valley + (height - valley) * 0.62;

    path += `C${formatPoint(left + step * 0.02, lowerControlHeight, -sway * 0.4)} ${formatPoint(middle, upperControlHeight, -sway * 0.3)} ${formatPoint(middle, height, sway)}`;
    path += `C${formatPoint(middle + step * 0.12, upperControlHeight, -sway * 0.1)} ${formatPoint(right - step * 0.02, lowerControlHeight, -sway * 0.4)} ${formatPoint(right, getValleyHeight(right), 0)}`;
  }

  const arc = `A${BASE_RADIUS} ${BASE_RADIUS} 0 1 0 0`;
  return `${path}ZM0 ${-BASE_RADIUS}${arc} ${BASE_RADIUS}${arc} ${-BASE_RADIUS}Z`;
}

export type Spark = { x: number; y: number; opacity: number };

/** Spark number `index` rises from the upper half of the ring and fades, several times per 2π of `time`. */
export function getSpark(index: number, time: number, scale: number): Spark {
  'worklet';
  const cycleCount = 4 + (index % 3);
  const cycle = (time / (2 * Math.PI)) * cycleCount + getRandomFraction(index + 1);
  const age = cycle % 1;
  const angle = (getRandomFraction(index * 7 + (Math.floor(cycle) % cycleCount) + 1) - 0.5) * 2.8;
  const radius = RING_RADIUS + 12 + 14 * age;
  return {
    x: Math.sin(angle) * radius + 6 * Math.sin(age * 7 + index),
    y: -Math.cos(angle) * radius - age * (25 + 55 * scale),
    opacity: Math.min(1, 4 * age, 2.5 * (1 - age)),
  };
}
