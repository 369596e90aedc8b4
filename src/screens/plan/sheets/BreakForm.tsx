import { useState, type ReactNode } from 'react';

import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/domain/localDate';
import { getBreakEndDate, hasBaseline, type Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { usePlanActions } from '../planActions';
import { buildBreakChange } from '../scheduleChanges';
import { ChangeConfirmation } from './ChangeConfirmation';
import { ResumeDatePicker } from './ResumeDatePicker';
import { SheetHeading } from './SheetHeading';

/** Starts, changes or ends the break of `plans`, or of all activities when the user widens it. */
export function BreakForm({ plans }: { plans: Plan[] }): ReactNode {
  const { today, plans: storedPlans } = useReadModel();
  const { applyChange } = usePlanActions();
  const [scope, setScope] = useState<'shown' | 'all'>('shown');
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);

  const allPlans = storedPlans.filter(hasBaseline);
  const targetPlans = scope === 'all' ? allPlans : plans;
  const pausedPlans = targetPlans.filter(plan => getBreakEndDate(plan, today) !== null);
  const defaultDate = pausedPlans[0]?.settings.resumeDate ?? shiftDate(today, DAYS_PER_WEEK);
  const resumeDate = chosenDate !== null && chosenDate > today ? chosenDate : defaultDate;
  const singlePlan = targetPlans.length === 1 ? targetPlans[0] : undefined;

  return (
    <>
      <SheetHeading
        overline={singlePlan?.activity.name ?? t('plan.allActivities')}
        title={t('plan.break.question')}
      />
      {allPlans.length > plans.length && (
        <SegmentedControl
          label={t('plan.break.scope')}
          options={[
            { value: 'shown', label: t('plan.break.thisActivity') },
            { value: 'all', label: t('plan.break.allActivities') },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <ResumeDatePicker value={resumeDate} onChange={setChosenDate} />
      <ChangeConfirmation
        label={t('plan.break.confirm', { date: formatDate(resumeDate, 'medium') })}
        change={buildBreakChange(targetPlans, resumeDate)}
      />
      {pausedPlans.length > 0 && (
        <Button
          label={t('common.endBreak')}
          variant="ghost"
          size="compact"
          onPress={() => applyChange(buildBreakChange(pausedPlans, null))}
        />
      )}
    </>
  );
}
