import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import type { ActivityDay } from '@/domain/plan/calendar';
import { getScheduleInput } from '@/domain/plan/projection';
import { isAvailableDate } from '@/domain/plan/schedule';
import { useReadModel } from '@/hooks/useReadModel';
import { describeSessionPosition } from '@/i18n/describeSession';
import { joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';

import { usePlanActions } from '../planActions';
import { buildAddedDayChange } from '../scheduleChanges';
import { DayChangeRow } from './DayChangeRow';
import { DayMessage } from './DayMessage';
import { PlannedSessionDetails } from './PlannedSessionDetails';
import { RecordedSessions } from './RecordedSessions';
import { SheetHeading } from './SheetHeading';

function formatOverline({ plan, day: { plannedSession } }: ActivityDay): string {
  const { name } = plan.activity;
  if (!plannedSession) return name;
  const { blockLength } = plan.settings;
  const { index, blockNumber, kind } = plannedSession;
  const position =
    index === blockLength ? t('common.test') : describeSessionPosition(index, blockLength);
  const block = kind === 'train' ? [] : [t('common.block', { number: blockNumber })];
  return joinParts([name, ...block, position]);
}

function FreeDay({ plan, day }: ActivityDay): ReactNode {
  const { today } = useReadModel();
  const { applyChange } = usePlanActions();
  if (isAvailableDate(getScheduleInput(plan, today), day.date)) {
    return (
      <>
        <DayMessage title={t('common.restDay')} body={t('plan.day.restDayBody')} />
        <Button
          label={t('plan.day.train')}
          icon={CalendarPlus}
          onPress={() => applyChange(buildAddedDayChange([plan], day.date))}
        />
      </>
    );
  }
  if (day.recordedSessions.length > 0) return null;
  return <DayMessage title={t('plan.day.noSession')} body={t('plan.day.noSessionBody')} />;
}

type DayDetailsProps = ActivityDay & { hasOtherActivities: boolean };

/** One activity's day: what was done, what is planned, and the changes that it allows. */
export function DayDetails({ plan, day, hasOtherActivities }: DayDetailsProps): ReactNode {
  const { date, plannedSession, change } = day;
  const isForecast = plannedSession?.kind === 'train' && plannedSession.forecastRange !== null;
  return (
    <>
      <SheetHeading
        overline={formatOverline({ plan, day })}
        title={formatDate(date, 'long')}
        badgeLabel={isForecast ? t('plan.day.forecast') : undefined}
        backRequest={hasOtherActivities ? { type: 'day', date, activityId: null } : undefined}
      />
      <RecordedSessions day={day} unit={plan.activity.unit} />
      {plannedSession && <PlannedSessionDetails plan={plan} session={plannedSession} />}
      {!plannedSession && !change && <FreeDay plan={plan} day={day} />}
      {change && <DayChangeRow plan={plan} date={date} change={change} />}
    </>
  );
}
