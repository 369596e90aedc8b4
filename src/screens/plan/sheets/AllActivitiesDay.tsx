import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/localDate';
import { hasSession, type ActivityDay } from '@/domain/plan/calendar';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Separator } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { summarizeDay } from '../describePlan';
import { usePlanActions } from '../planActions';
import { DayMessage } from './DayMessage';
import { RescheduleButtons } from './RescheduleButtons';
import { SheetHeading } from './SheetHeading';
import { StatusTile } from './StatusTile';

type AllActivitiesDayProps = { date: LocalDate; activityDays: ActivityDay[] };

/** Lists the activities with a session on `date`, then the free ones unless `date` has passed. */
export function AllActivitiesDay({ date, activityDays }: AllActivitiesDayProps): ReactNode {
  const { today } = useReadModel();
  const { openSheet } = usePlanActions();
  const rows = [
    ...activityDays.filter(({ day }) => hasSession(day)),
    ...activityDays.filter(({ day }) => !hasSession(day) && date >= today),
  ];
  const duePlans = rows.filter(({ day }) => day.plannedSession).map(({ plan }) => plan);

  return (
    <>
      <SheetHeading overline={t('plan.allActivities')} title={formatDate(date, 'long')} />
      {rows.length === 0 ? (
        <DayMessage title={t('plan.day.noSession')} body={t('plan.day.noSessionBody')} />
      ) : (
        <View>
          {rows.map(({ plan, day }, index) => (
            <Fragment key={plan.activity.id}>
              {index > 0 && <Separator />}
              <ListRow
                leading={<StatusTile day={day} />}
                title={plan.activity.name}
                subtitle={summarizeDay(day, plan)}
                onPress={() => openSheet({ type: 'day', date, activityId: plan.activity.id })}
              />
            </Fragment>
          ))}
        </View>
      )}
      {duePlans.length > 0 && <RescheduleButtons plans={duePlans} date={date} activityId={null} />}
    </>
  );
}
