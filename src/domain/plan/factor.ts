import { clampToRange } from '../numbers';
import type { Rating } from '../session/session';

export const INITIAL_FACTOR_PERCENT = 100;
export const FACTOR_PERCENT_RANGE = { min: 80, max: 150 };

const RATING_STEPS: Record<Rating, number> = { easy: 6, good: 3, hard: -2 };

/** The factor after `sessionCount` sessions that all receive `rating`. */
export function applyRating(factorPercent: number, rating: Rating, sessionCount = 1): number {
  return clampToRange(factorPercent + RATING_STEPS[rating] * sessionCount, FACTOR_PERCENT_RANGE);
}
