import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactNode } from 'react';

import { startSession } from '@/application/sessionLifecycle';
import { ShareActions } from '@/components/share/ShareActions';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import {
  applyCompletion,
  getEarlyDueDate,
  getProposedOutcome,
  isLowerTestResult,
  type Completion,
  type Outcome,
} from '@/domain/plan/completion';
import { isPrimaryActionLocked } from '@/domain/session/state';
import { buildFinishedRecord } from '@/domain/statistics/sessionRecord';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SwitchRow } from '@/ui/SwitchRow';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession } from '../sessionContext';
import { BaselineDialog } from './BaselineDialog';
import { RatingPicker } from './RatingPicker';
import { ResultCard } from './ResultCard';
import { UpNextCard } from './UpNextCard';

type FinishViewProps = NumberRequestProps & {
  onReturnHome: () => void;
  onLeave: (action: NavigationAction) => void;
};

export function FinishView({ onRequestNumber, onReturnHome, onLeave }: FinishViewProps): ReactNode {
  const runtime = useRuntime();
  const { today } = useReadModel();
  const { session, plan, state, isClosed, complete } = useSession(current => current);
  const { runWrite, retryWrite } = useWrite();
  const [isDayOffTaken, setIsDayOffTaken] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  const { activityId, kind } = session;
  const title = t(`finish.title.${kind}`);
  const outcome = getProposedOutcome(state);
  const isUnrated = kind === 'train' && outcome === null;
  const earlyDueDate = kind === 'max' ? null : getEarlyDueDate(plan, today, session.date);
  useAnnouncement(title);

  const buildCompletion = (chosenOutcome: Outcome): Completion => ({
    sessionDate: session.date,
    outcome: chosenOutcome,
    dayOffDate: isDayOffTaken ? earlyDueDate : null,
  });

  function completeWith(chosenOutcome: Outcome, navigate = onReturnHome): void {
    runWrite(() => {
      complete(buildCompletion(chosenOutcome));
      navigate();
    });
  }

  function handleDone(): void {
    if (isClosed || isPrimaryActionLocked(state, runtime.clock.now())) return;
    if (outcome === null || isLowerTestResult(plan, outcome)) setIsAsking(true);
    else completeWith(outcome);
  }

  function restartSession(): void {
    startSession(runtime, activityId, kind === 'max' ? 'max' : 'planned');
    onLeave(StackActions.replace('Session'));
  }

  function openBaselineSetup(): void {
    onLeave(
      CommonActions.reset({
        routes: [{ name: 'Home' }, { name: 'BaselineSetup', params: { activityId } }],
      }),
    );
  }

  const position = {
    train: t('common.sessionPosition', {
      number: session.planIndex + 1,
      blockLength: plan.settings.blockLength,
    }),
    test: t('today.testOverline', { number: session.blockNumber }),
    max: t('common.findMax'),
  }[kind];

  return (
    <Screen
      footer={
        <>
          <WriteErrorBanner onRetry={retryWrite && (isClosed ? retryWrite : handleDone)} />
          <FieldError
            message={isAsking && isUnrated ? t('finish.ratingRequired') : null}
            className="text-center"
          />
          <Button label={t('finish.done')} onPress={handleDone} />
        </>
      }
    >
      <ScreenTitle title={title} subtitle={joinParts([plan.activity.name, position])} />
      <ResultCard onRequestNumber={onRequestNumber} />
      {kind === 'train' && <RatingPicker />}
      <ShareActions activity={plan.activity} record={buildFinishedRecord(session, state)} />
      {earlyDueDate !== null && (
        <ListGroup>
          <SwitchRow
            leading={<IconTile icon={Coffee} />}
            title={t('finish.takeDayOff', { date: formatDate(earlyDueDate, 'medium') })}
            subtitle={t('finish.takeDayOffHint')}
            isOn={isDayOffTaken}
            onChange={setIsDayOffTaken}
          />
        </ListGroup>
      )}
      <UpNextCard nextPlan={outcome && applyCompletion(plan, buildCompletion(outcome))} />
      {kind !== 'train' && (
        <BaselineDialog
          isOpen={isAsking}
          proposedOutcome={outcome}
          onChoose={completeWith}
          onRetry={() => completeWith({ type: 'planKept' }, restartSession)}
          onEnterNumber={() => completeWith({ type: 'planKept' }, openBaselineSetup)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
