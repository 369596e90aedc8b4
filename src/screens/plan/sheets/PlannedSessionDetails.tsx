import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { SessionPreview } from '@/components/SessionPreview';
import type { Plan } from '@/domain/plan/plan';
import {
  getNextSession,
  getTestDate,
  type BlockSession,
  type PlannedSession,
} from '@/domain/plan/projection';
import { useReadModel } from '@/hooks/useReadModel';
import { useSelectActivity } from '@/hooks/useSelection';
import { useStartSession } from '@/hooks/useStartSession';
import { getStartLabel } from '@/i18n/describeSession';
import { formatDuePhrase } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import type { Stat } from '@/ui/StatRow';

import { usePlanActions } from '../planActions';
import { DayMessage } from './DayMessage';
import { RescheduleButtons } from './RescheduleButtons';

function getExtraStat(session: BlockSession, { activity }: Plan): Stat {
  const range = session.kind === 'train' ? session.forecastRange : null;
  if (!range) return { value: activity.baseline ?? 0, label: t('common.stats.baseline') };
  return {
    value: range.min === range.max ? range.min : t('plan.day.range', range),
    label: t('plan.day.forecastRange'),
  };
}

type PlannedSessionDetailsProps = { plan: Plan; session: PlannedSession };

export function PlannedSessionDetails({ plan, session }: PlannedSessionDetailsProps): ReactNode {
  const { today } = useReadModel();
  const { submitWrite } = usePlanActions();
  const startSession = useStartSession();
  const selectActivity = useSelectActivity();
  const { id, unit } = plan.activity;

  function handleStart(): void {
    selectActivity(id);
    submitWrite(() => startSession(id, 'planned'));
  }

  return (
    <>
      {session.kind === 'afterTest' ? (
        <DayMessage
          title={t('plan.day.afterTest')}
          body={t('plan.day.afterTestBody', {
            due: formatDuePhrase(getTestDate(plan, today) ?? today, today),
          })}
        />
      ) : (
        <SessionPreview session={session} unit={unit} extraStat={getExtraStat(session, plan)} />
      )}
      {getNextSession(plan, today)?.date === session.date && (
        <Button
          label={getStartLabel(session, session.date === today)}
          icon={Play}
          onPress={handleStart}
        />
      )}
      <RescheduleButtons plans={[plan]} date={session.date} activityId={id} />
    </>
  );
}
