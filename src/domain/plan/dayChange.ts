import type { LocalDate } from '../localDate';
import { findOverride } from './overrides';
import { getBreakEndDate, type Plan } from './plan';
import { getScheduleInput } from './projection';
import { getWeekdayKind, isAvailableDate } from './schedule';

/** How a date differs from the weekly pattern. */
export type DayChange =
  | { type: 'dayOff' | 'added'; otherDate: null }
  /** `otherDate` is the other date of the move, or the first date after the break. */
  | { type: 'movedTo' | 'movedFrom' | 'break'; otherDate: LocalDate };

/** Null for an unchanged date, and for one that has passed or whose session is done. */
export function getDayChange(plan: Plan, today: LocalDate, date: LocalDate): DayChange | null {
  const breakEndDate = getBreakEndDate(plan, today);
  if (breakEndDate !== null && date >= today && date < breakEndDate) {
    return { type: 'break', otherDate: breakEndDate };
  }
  const override = findOverride(plan, date);
  if (!override || !isAvailableDate(getScheduleInput(plan, today), date)) return null;

  const isSkipped = override.kind === 'skip';
  if (override.pairedDate !== null) {
    return { type: isSkipped ? 'movedTo' : 'movedFrom', otherDate: override.pairedDate };
  }
  // A change of weekdays can make an override redundant. It is kept, for when they change back.
  if (override.kind === getWeekdayKind(plan.settings.trainingDays, date)) return null;
  return { type: isSkipped ? 'dayOff' : 'added', otherDate: null };
}
