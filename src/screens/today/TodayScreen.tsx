import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import { readWeek } from '@/application/calendar';
import { ActivityPicker } from '@/components/ActivityPicker';
import type { Plan } from '@/domain/plan/plan';
import { getNextSession } from '@/domain/plan/projection';
import { useReadModel } from '@/hooks/useReadModel';
import { useSelectActivity, useSelectedPlan } from '@/hooks/useSelection';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';

import { DayStatusCard } from './components/DayStatusCard';
import { NextSessionCard } from './components/NextSessionCard';
import { NoBaselineCard } from './components/NoBaselineCard';
import { WeekCard } from './components/WeekCard';

function PlanOverview({ plan }: { plan: Plan }): ReactNode {
  const readModel = useReadModel();
  const { today } = readModel;
  const week = useMemo(() => readWeek(readModel, plan), [readModel, plan]);
  const nextSession = getNextSession(plan, today);

  if (!nextSession) return <NoBaselineCard activity={plan.activity} />;
  return (
    <>
      {nextSession.date > today && (
        <DayStatusCard plan={plan} nextSession={nextSession} today={today} />
      )}
      <NextSessionCard plan={plan} session={nextSession} isDue={nextSession.date === today} />
      <WeekCard plan={plan} week={week} today={today} />
    </>
  );
}

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useReadModel();
  const plan = useSelectedPlan();
  const selectActivity = useSelectActivity();
  if (!plan) return null;

  return (
    <Screen hasTabBar>
      <ScreenTitle
        title={t('common.tabs.today')}
        subtitle={formatDate(today, 'long')}
        action={
          <IconButton
            icon={Plus}
            label={t('today.addActivity')}
            onPress={() => navigation.navigate('ActivityEditor', {})}
          />
        }
      />
      <ActivityPicker selectedId={plan.activity.id} onSelect={selectActivity} />
      <PlanOverview key={plan.activity.id} plan={plan} />
    </Screen>
  );
}
