import { useMemo, type ReactNode } from 'react';

import { readCalendar } from '@/application/calendar';
import type { ActivityDay } from '@/domain/plan/calendar';
import type { Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';

import { usePlanActions, type SheetRequest } from '../planActions';
import { AllActivitiesDay } from './AllActivitiesDay';
import { BreakForm } from './BreakForm';
import { DayDetails } from './DayDetails';
import { MoveForm } from './MoveForm';
import { ReminderTimeForm } from './ReminderTimeForm';

function getSheetLabel(request: SheetRequest): string {
  if (request.type === 'break') return t('plan.break.title');
  return request.type === 'reminderTime'
    ? t('plan.reminder.time')
    : formatDate(request.date, 'long');
}

function renderContent(request: SheetRequest, plans: Plan[], days: ActivityDay[]): ReactNode {
  if (request.type === 'break') return <BreakForm plans={plans} />;
  if (request.type === 'reminderTime') return <ReminderTimeForm />;

  const { date, activityId } = request;
  const single = days.find(({ plan }) => plan.activity.id === activityId);
  if (request.type === 'move') {
    const movedPlans = (single ? [single] : days)
      .filter(({ day }) => day.plannedSession)
      .map(({ plan }) => plan);
    // The session leaves the date when midnight passes with the sheet open.
    if (movedPlans.length > 0) {
      return <MoveForm plans={movedPlans} date={date} activityId={activityId} />;
    }
  }
  if (single) return <DayDetails {...single} hasOtherActivities={days.length > 1} />;
  return <AllActivitiesDay date={date} activityDays={days} />;
}

type PlanSheetProps = { request: SheetRequest | null; shownPlans: Plan[] };

/** The contents receive their plans as props, so they keep their look while the sheet closes. */
export function PlanSheet({ request, shownPlans }: PlanSheetProps): ReactNode {
  const readModel = useReadModel();
  const { closeSheet } = usePlanActions();
  const date = request && 'date' in request ? request.date : null;
  const days = useMemo(() => {
    if (date === null) return [];
    return readCalendar(readModel, shownPlans, { firstDate: date, lastDate: date }).get(date) ?? [];
  }, [readModel, shownPlans, date]);

  return (
    <Sheet label={request ? getSheetLabel(request) : ''} onClose={closeSheet}>
      {request && renderContent(request, shownPlans, days)}
    </Sheet>
  );
}
