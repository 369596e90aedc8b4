import { listRecordedSessions } from '@/data/sessions';
import type { Unit } from '@/domain/activity';
import {
  countDaysBetween,
  getWeekRange,
  listDates,
  shiftDate,
  type LocalDate,
} from '@/domain/localDate';
import { buildCalendarDays, isCompletedDay, type CalendarDay } from '@/domain/plan/calendar';
import { hasBaseline, type Plan } from '@/domain/plan/plan';
import { findPlanDueFirst, projectBlock, type BlockSession } from '@/domain/plan/projection';
import { describeTotalAndEstimate } from '@/i18n/describeSession';
import { formatAmount, joinParts } from '@/i18n/formatAmount';
import { formatDate, formatUpcomingDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import type { WidgetContent, WidgetDay, WidgetSession, WidgetSnapshot } from '@/services/widgets';

import { buildTodayUrl } from './deepLinks';
import type { ReadModel } from './readModel';

const SNAPSHOT_DAY_COUNT = 14;

function getWidgetDayStatus(day: CalendarDay): WidgetDay['status'] {
  if (isCompletedDay(day)) return 'done';
  if (!day.plannedSession) return 'free';
  if (day.plannedSession.kind === 'test') return 'test';
  return day.isToday ? 'today' : 'planned';
}

function describeWeek(
  days: CalendarDay[],
): Pick<WidgetSession, 'week' | 'weekTitle' | 'weekProgress' | 'weekSummary'> {
  const week = days.map(day => ({
    initial: formatDate(day.date, 'weekdayInitial'),
    status: getWidgetDayStatus(day),
  }));
  const counts = {
    doneCount: week.filter(day => day.status === 'done').length,
    dayCount: week.filter(day => day.status !== 'free').length,
  };
  const isFree = counts.dayCount === 0;
  return {
    week,
    weekTitle: t('today.week.title'),
    weekProgress: isFree ? t('widget.weekFree') : t('widget.weekProgress', counts),
    weekSummary: isFree ? t('widget.weekFree') : t('widget.weekSummary', counts),
  };
}

function describeSets(
  session: BlockSession,
  unit: Unit,
): Pick<WidgetSession, 'summary' | 'setsLabel'> {
  if (session.kind === 'test') {
    return {
      summary: t('widget.testSummary', { goal: session.goal }),
      setsLabel: t('common.testToBeat', { amount: formatAmount(session.goal, unit) }),
    };
  }
  return {
    summary: describeTotalAndEstimate(session, unit),
    setsLabel: joinParts(session.sets.map(set => set.target)),
  };
}

function describeDueDate(dueDate: LocalDate, date: LocalDate): { label: string; phrase: string } {
  const dayCount = countDaysBetween(date, dueDate);
  if (dayCount === 0) return { label: t('common.today'), phrase: t('common.due.today') };
  if (dayCount === 1) return { label: t('common.tomorrow'), phrase: t('common.due.tomorrow') };
  const label = formatUpcomingDate(dueDate, date);
  return { label, phrase: t('common.due.onDate', { date: label }) };
}

function buildSessionContent(
  plan: Plan,
  date: LocalDate,
  week: CalendarDay[],
): WidgetSession | undefined {
  const block = projectBlock(plan, date);
  const [session] = block;
  const test = block.at(-1);
  if (!session || !test) return undefined;

  const { id, name, unit } = plan.activity;
  const due = describeDueDate(session.date, date);
  const headline = t('widget.headline', { name, due: due.phrase });
  const setsText = describeSets(session, unit);
  const weekText = describeWeek(week);
  return {
    kind: 'session',
    url: buildTodayUrl(id),
    activityName: name,
    dueLabel: due.label,
    headline,
    ...setsText,
    sets: session.sets.map(({ target, isRecovery }) => ({ target, isRecovery })),
    isTest: session.kind === 'test',
    ...weekText,
    testLabel:
      test.date === date
        ? t('common.testToday')
        : t('common.testOn', { date: formatUpcomingDate(test.date, date) }),
    accessibilityLabel: [headline, setsText.summary, weekText.weekSummary].join(', '),
  };
}

/** Each entry is what the app would show on that date if no session took place before it. */
export function buildWidgetSnapshot(readModel: ReadModel): WidgetSnapshot {
  const { database, plans, today, firstWeekday } = readModel;
  const lastDate = shiftDate(today, SNAPSHOT_DAY_COUNT - 1);
  const activityIds = plans.map(plan => plan.activity.id);
  const recordedSessions = listRecordedSessions(database, activityIds, {
    firstDate: getWeekRange(today, firstWeekday).firstDate,
    lastDate,
  });
  const url = buildTodayUrl();
  const emptyContent = { kind: 'message', text: t('widget.empty'), url } as const;

  function buildContent(date: LocalDate): WidgetContent {
    const plan = findPlanDueFirst(plans, date);
    if (!plan) return emptyContent;
    const week = buildCalendarDays({
      plan,
      today: date,
      range: getWeekRange(date, firstWeekday),
      recordedSessions,
    });
    return buildSessionContent(plan, date, week) ?? emptyContent;
  }

  const dates = listDates({ firstDate: today, lastDate });
  const hasPlan = plans.some(hasBaseline);
  return {
    entries: dates.map(date => ({ date, content: buildContent(date) })),
    expiredContent: hasPlan ? { kind: 'message', text: t('widget.expired'), url } : emptyContent,
  };
}
