import type { LocalDate } from '@/domain/localDate';
import {
  addTrainingDate,
  moveSession,
  takeBreak,
  takeDayOff,
  undoOverride,
} from '@/domain/plan/overrides';
import { updateSettings, type Plan } from '@/domain/plan/plan';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';

import type { ScheduleChange } from './planActions';

export function buildDayOffChange(plans: Plan[], date: LocalDate): ScheduleChange {
  const title = t('plan.notice.dayOff', { date: formatDate(date, 'medium') });
  return { title, plans, changePlan: plan => takeDayOff(plan, date) };
}

export function buildAddedDayChange(plans: Plan[], date: LocalDate): ScheduleChange {
  const title = t('plan.notice.added', { date: formatDate(date, 'medium') });
  return { title, plans, changePlan: plan => addTrainingDate(plan, date) };
}

export function buildUndoChange(plans: Plan[], date: LocalDate): ScheduleChange {
  return { title: t('plan.notice.undone'), plans, changePlan: plan => undoOverride(plan, date) };
}

export function buildMoveChange(
  plans: Plan[],
  fromDate: LocalDate,
  toDate: LocalDate,
): ScheduleChange {
  const title = t('plan.change.movedTo', { date: formatDate(toDate, 'medium') });
  return { title, plans, changePlan: plan => moveSession(plan, fromDate, toDate) };
}

/** A null `resumeDate` ends the break. */
export function buildBreakChange(plans: Plan[], resumeDate: LocalDate | null): ScheduleChange {
  const title =
    resumeDate === null
      ? t('plan.notice.breakEnded')
      : t('common.onBreak', { date: formatDate(resumeDate, 'medium') });
  return {
    title,
    plans,
    changePlan: plan =>
      resumeDate === null ? updateSettings(plan, { resumeDate }) : takeBreak(plan, resumeDate),
  };
}
