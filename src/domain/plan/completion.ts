import { toMeasuredBaseline } from '../activity';
import type { LocalDate } from '../localDate';
import { summarizeResults, type Rating } from '../session/session';
import type { SessionState } from '../session/state';
import { applyRating } from './factor';
import { takeDayOff } from './overrides';
import { getBreakEndDate, restartBlock, updateSettings, type Plan } from './plan';
import { getNextSession } from './projection';

/** What a finished session does to its plan. */
export type Outcome =
  | { type: 'rated'; rating: Rating }
  | { type: 'baselineMeasured'; source: 'test' | 'max'; baseline: number }
  /** The test result is declined, and the test stays next. */
  | { type: 'planKept' }
  /** The test result is declined, and the next block starts at the current baseline and factor. */
  | { type: 'testWaived' };

export type Completion = {
  sessionDate: LocalDate;
  outcome: Outcome;
  /** The date on which an early session was due, when the user takes that day off. */
  dayOffDate: LocalDate | null;
};

function startNextBlock(plan: Plan): Plan {
  return updateSettings(plan, { currentIndex: 0, blockNumber: plan.settings.blockNumber + 1 });
}

function applyOutcome(plan: Plan, outcome: Outcome): Plan {
  switch (outcome.type) {
    case 'rated':
      return updateSettings(plan, {
        currentIndex: plan.settings.currentIndex + 1,
        factorPercent: applyRating(plan.settings.factorPercent, outcome.rating),
      });
    case 'baselineMeasured':
      return restartBlock(
        outcome.source === 'test' ? startNextBlock(plan) : plan,
        outcome.baseline,
      );
    case 'testWaived':
      return startNextBlock(plan);
    case 'planKept':
      return plan;
  }
}

/** The plan after a session. Finish previews this value and Done stores it. */
export function applyCompletion(
  plan: Plan,
  { sessionDate, outcome, dayOffDate }: Completion,
): Plan {
  const resumedPlan = updateSettings(
    { ...plan, lastCompletedDate: sessionDate },
    { resumeDate: null },
  );
  const advancedPlan = applyOutcome(resumedPlan, outcome);
  return dayOffDate === null ? advancedPlan : takeDayOff(advancedPlan, dayOffDate);
}

/**
 * The later date on which the running session was due, or null unless it was started early. After
 * the session's own date it is null too, because `plan` no longer holds that date's override.
 */
export function getEarlyDueDate(
  plan: Plan,
  today: LocalDate,
  sessionDate: LocalDate,
): LocalDate | null {
  if (sessionDate !== today || getBreakEndDate(plan, today) !== null) return null;
  const dueDate = getNextSession(plan, today)?.date;
  return dueDate !== undefined && dueDate > today ? dueDate : null;
}

/** The outcome that Done proposes. Null while a train session is unrated or a measured result is too low. */
export function getProposedOutcome({ kind, unit, phase, results }: SessionState): Outcome | null {
  if (phase.name !== 'finished') return null;
  if (kind === 'train')
    return phase.rating === null ? null : { type: 'rated', rating: phase.rating };
  const baseline = toMeasuredBaseline(summarizeResults(results).total, unit);
  return baseline === null ? null : { type: 'baselineMeasured', source: kind, baseline };
}

/** A test that lowers the baseline needs the user's confirmation. */
export function isLowerTestResult(plan: Plan, outcome: Outcome): boolean {
  return (
    outcome.type === 'baselineMeasured' &&
    outcome.source === 'test' &&
    outcome.baseline < (plan.activity.baseline ?? 0)
  );
}
