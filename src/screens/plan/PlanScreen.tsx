import { useMemo, useState, type ReactNode } from 'react';

import { ActivityPicker } from '@/components/ActivityPicker';
import { hasBaseline } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { useSelectActivity, useSelectedPlan } from '@/hooks/useSelection';
import { t } from '@/i18n/translate';
import { Chip } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';

import { MonthCard } from './calendar/MonthCard';
import { ActivityOverview } from './components/ActivityOverview';
import { BlockProgress } from './components/BlockProgress';
import { ChangeNotice } from './components/ChangeNotice';
import { ComingUpList } from './components/ComingUpList';
import { NoPlanState } from './components/NoPlanState';
import { PlanOptions } from './components/PlanOptions';
import { TrainingDaysCard } from './components/TrainingDaysCard';
import { PlanActionsContext } from './planActions';
import { PlanSheet } from './sheets/PlanSheet';
import { usePlanEditing } from './usePlanEditing';

export function PlanScreen(): ReactNode {
  const { plans } = useReadModel();
  const selectedPlan = useSelectedPlan();
  const selectActivity = useSelectActivity();
  const { actions, sheetRequest, notice, retryWrite } = usePlanEditing();
  const [isAllSelected, setIsAllSelected] = useState(false);

  const hasSeveralActivities = plans.length > 1;
  // Undefined while all activities are shown.
  const singlePlan = isAllSelected && hasSeveralActivities ? undefined : selectedPlan;
  const shownPlans = useMemo(
    () => (singlePlan ? [singlePlan] : plans).filter(hasBaseline),
    [singlePlan, plans],
  );
  const activityId = singlePlan?.activity.id ?? null;
  const selectedDate = sheetRequest && 'date' in sheetRequest ? sheetRequest.date : null;

  return (
    <PlanActionsContext value={actions}>
      <Screen
        hasTabBar
        footer={(notice ?? retryWrite) && <ChangeNotice notice={notice} onRetry={retryWrite} />}
      >
        <ScreenTitle title={t('common.tabs.plan')} />
        <ActivityPicker
          selectedId={activityId}
          onSelect={id => {
            setIsAllSelected(false);
            selectActivity(id);
          }}
        >
          {hasSeveralActivities && (
            <Chip
              label={t('plan.all')}
              isSelected={!singlePlan}
              onPress={() => setIsAllSelected(true)}
            />
          )}
        </ActivityPicker>
        {shownPlans.length === 0 ? (
          <NoPlanState plan={selectedPlan} />
        ) : (
          <>
            {singlePlan && <BlockProgress plan={singlePlan} />}
            <MonthCard plans={shownPlans} activityId={activityId} selectedDate={selectedDate} />
            {singlePlan ? (
              <>
                <TrainingDaysCard key={activityId} plan={singlePlan} />
                <ComingUpList plan={singlePlan} />
              </>
            ) : (
              <ActivityOverview />
            )}
            <PlanOptions plans={shownPlans} />
          </>
        )}
      </Screen>
      <PlanSheet request={sheetRequest} shownPlans={shownPlans} />
    </PlanActionsContext>
  );
}
