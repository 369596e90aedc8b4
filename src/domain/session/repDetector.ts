/** The sensor must read near for at least this long before a rep. */
const MIN_NEAR_MS = 150;
const DEBOUNCE_MS = 400;

export type ProximityReading = { isNear: boolean; at: number };

export type RepDetector = { nearSince: number | null; lastRepAt: number | null };

export const INITIAL_REP_DETECTOR: RepDetector = { nearSince: null, lastRepAt: null };

/** A rep is a transition from near to far. */
export function detectRep(
  detector: RepDetector,
  { isNear, at }: ProximityReading,
): { detector: RepDetector; isRep: boolean } {
  const { nearSince, lastRepAt } = detector;
  if (isNear) return { detector: { nearSince: nearSince ?? at, lastRepAt }, isRep: false };

  const hasMinNearDuration = nearSince !== null && at - nearSince >= MIN_NEAR_MS;
  const isRep = hasMinNearDuration && (lastRepAt === null || at - lastRepAt >= DEBOUNCE_MS);
  return { detector: { nearSince: null, lastRepAt: isRep ? at : lastRepAt }, isRep };
}
