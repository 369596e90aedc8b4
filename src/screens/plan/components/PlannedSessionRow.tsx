import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RowDateTile } from '@/components/DayTile';
import { SetBarChart } from '@/components/SetBarChart';
import { buildTargetBars } from '@/components/setBars';
import type { Activity } from '@/domain/activity';
import { getPlannedStatus } from '@/domain/plan/calendar';
import type { PlannedSession } from '@/domain/plan/projection';
import { useReadModel } from '@/hooks/useReadModel';
import { joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { ListRow } from '@/ui/ListRow';

import { usePlanActions } from '../planActions';

/** Below this window width, divided by the font scale, the sets are text instead of a chart. */
const MIN_CHART_WINDOW_WIDTH = 330;

type PlannedSessionRowProps = {
  activity: Activity;
  session: PlannedSession;
  title: string;
  subtitle: string;
};

/** A planned session with its date and the shape of its sets. A press opens its day. */
export function PlannedSessionRow({
  activity,
  session,
  title,
  subtitle,
}: PlannedSessionRowProps): ReactNode {
  const { today } = useReadModel();
  const { openSheet } = usePlanActions();
  const { date } = session;
  const { width, fontScale } = useWindowDimensions();
  const sets = session.kind === 'train' ? session.sets : null;
  const targets = sets?.map(set => set.target);
  const spokenSets = targets ? [t('plan.comingUp.sets', { targets: targets.join(', ') })] : [];
  const hasRoomForChart = width / fontScale >= MIN_CHART_WINDOW_WIDTH;

  return (
    <ListRow
      title={title}
      subtitle={targets && !hasRoomForChart ? `${subtitle}\n${joinParts(targets)}` : subtitle}
      aria-label={[title, formatDate(date, 'long'), subtitle, ...spokenSets].join(', ')}
      leading={<RowDateTile date={date} status={getPlannedStatus(session, date === today)} />}
      trailing={
        sets && hasRoomForChart ? (
          <SetBarChart bars={buildTargetBars(sets, activity.unit)} size="mini" />
        ) : undefined
      }
      onPress={() => openSheet({ type: 'day', date, activityId: activity.id })}
    />
  );
}
