import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan } from '@/domain/plan/plan';
import { projectBlock, sortByNextSession } from '@/domain/plan/projection';
import { useReadModel } from '@/hooks/useReadModel';
import { formatUpcomingDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/SectionLabel';

import { summarizePlannedSession } from '../describePlan';
import { PlannedSessionRow } from './PlannedSessionRow';

function ActivityRow({ plan }: { plan: Plan }): ReactNode {
  const navigation = useNavigation();
  const { today } = useReadModel();
  const { activity } = plan;
  const [session, ...laterSessions] = projectBlock(plan, today);
  const test = laterSessions.at(-1);

  if (!session) {
    return (
      <ListRow
        title={activity.name}
        subtitle={t('plan.noBaseline.row')}
        onPress={() => navigation.navigate('BaselineSetup', { activityId: activity.id })}
      />
    );
  }
  const lines = [
    summarizePlannedSession(session, plan),
    ...(test ? [t('common.testOn', { date: formatUpcomingDate(test.date, today) })] : []),
  ];
  return (
    <PlannedSessionRow
      activity={activity}
      session={session}
      title={activity.name}
      subtitle={lines.join('\n')}
    />
  );
}

/** The next session and the test date of every activity. */
export function ActivityOverview(): ReactNode {
  const { plans, today } = useReadModel();
  return (
    <>
      <View className="px-1">
        <SectionLabel label={t('plan.overview.title')} />
      </View>
      <ListGroup>
        {sortByNextSession(plans, today).map(plan => (
          <ActivityRow key={plan.activity.id} plan={plan} />
        ))}
      </ListGroup>
    </>
  );
}
