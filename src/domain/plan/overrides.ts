import { listDates, shiftDate, type LocalDate } from '../localDate';
import { updateSettings, type DateOverride, type Plan } from './plan';
import { getScheduleInput, projectSessions, projectSessionsUntil } from './projection';
import { getFirstAvailableDate, getWeekdayKind, type OverrideKind } from './schedule';

export function findOverride(plan: Plan, date: LocalDate): DateOverride | undefined {
  return plan.overrides.find(override => override.date === date);
}

/** Removes the override of `date`. If it was half of a move, the other half remains unpaired. */
function removeOverride(plan: Plan, date: LocalDate): Plan {
  const overrides = plan.overrides
    .filter(override => override.date !== date)
    .map(override => (override.pairedDate === date ? { ...override, pairedDate: null } : override));
  return { ...plan, overrides };
}

function setOverride(plan: Plan, override: DateOverride): Plan {
  return { ...plan, overrides: [...removeOverride(plan, override.date).overrides, override] };
}

/** Stores an override only when `kind` differs from what the weekday of `date` gives. */
function setDateKind(plan: Plan, date: LocalDate, kind: OverrideKind): Plan {
  return kind === getWeekdayKind(plan.settings.trainingDays, date)
    ? removeOverride(plan, date)
    : setOverride(plan, { date, kind, pairedDate: null });
}

export function takeDayOff(plan: Plan, date: LocalDate): Plan {
  return setDateKind(plan, date, 'skip');
}

export function addTrainingDate(plan: Plan, date: LocalDate): Plan {
  return setDateKind(plan, date, 'train');
}

/** The free dates between the neighbors of the session on `date`. Empty if `date` has no session. */
function listMoveDates(plan: Plan, today: LocalDate, date: LocalDate): LocalDate[] {
  const sessionCount = projectSessionsUntil(plan, today, date).length;
  const dates = projectSessions(plan, today, sessionCount + 1).map(session => session.date);
  const [nextDate, sessionDate, previousDate] = dates.reverse();
  if (sessionDate !== date || nextDate === undefined) return [];

  const firstDate =
    previousDate === undefined
      ? getFirstAvailableDate(getScheduleInput(plan, today))
      : shiftDate(previousDate, 1);
  return listDates({ firstDate, lastDate: shiftDate(nextDate, -1) }).filter(
    freeDate => freeDate !== date,
  );
}

/** The dates to which every one of `plans` can move its session on `date`. */
export function listCommonMoveDates(plans: Plan[], today: LocalDate, date: LocalDate): LocalDate[] {
  const [firstDates = [], ...otherDates] = plans.map(plan => listMoveDates(plan, today, date));
  return firstDates.filter(freeDate => otherDates.every(dates => dates.includes(freeDate)));
}

/**
 * Frees `fromDate` and occupies `toDate`, which must come from `listCommonMoveDates`. A session that is
 * moved again stays paired with its original date, and an added date stays unpaired.
 */
export function moveSession(plan: Plan, fromDate: LocalDate, toDate: LocalDate): Plan {
  const fromOverride = findOverride(plan, fromDate);
  const originalDate = fromOverride ? fromOverride.pairedDate : fromDate;
  const freedPlan = takeDayOff(plan, fromDate);
  if (originalDate === null || originalDate === toDate) return addTrainingDate(freedPlan, toDate);

  // This override is stored even on a chosen weekday, so that an undo restores the day off there.
  const { overrides } = setOverride(freedPlan, {
    date: toDate,
    kind: 'train',
    pairedDate: originalDate,
  });
  return {
    ...plan,
    overrides: overrides.map(override =>
      override.date === originalDate ? { ...override, pairedDate: toDate } : override,
    ),
  };
}

/** Reverses the override of `date`, and the other half of its move unless that has passed. */
export function undoOverride(plan: Plan, date: LocalDate): Plan {
  return plan.overrides
    .filter(override => override.date === date || override.pairedDate === date)
    .reduce(
      (result, override) =>
        setDateKind(result, override.date, override.kind === 'skip' ? 'train' : 'skip'),
      plan,
    );
}

/** Switches `weekday` on or off. Returns null when it is the only training day. */
export function toggleTrainingDay(plan: Plan, weekday: number): Plan | null {
  const previousDays = plan.settings.trainingDays;
  const trainingDays = previousDays.includes(weekday)
    ? previousDays.filter(day => day !== weekday)
    : [...previousDays, weekday].sort((first, second) => first - second);
  return trainingDays.length === 0 ? null : updateSettings(plan, { trainingDays });
}

/** Starts a break. A session that was moved into it from a later date returns to that date. */
export function takeBreak(plan: Plan, resumeDate: LocalDate): Plan {
  return plan.overrides
    .filter(
      ({ kind, date, pairedDate }) =>
        kind === 'train' && date < resumeDate && pairedDate !== null && pairedDate >= resumeDate,
    )
    .map(override => override.date)
    .reduce(undoOverride, updateSettings(plan, { resumeDate }));
}
