import { StackActions } from '@react-navigation/native';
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
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { describeSessionPosition } from '@/i18n/describeSession';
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

import { buildBaselineSetupAction, RETURN_HOME } from '../navigationActions';
import type { NumberRequestProps } from '../NumberSheet';
import { useSaveRetry, useSession } from '../sessionContext';
import { BaselineDialog, type NextStep } from './BaselineDialog';
import { RatingPicker } from './RatingPicker';
import { ResultCard } from './ResultCard';
import { UpNextCard } from './UpNextCard';

export function FinishView({ onRequestNumber }: NumberRequestProps): ReactNode {
  const runtime = useRuntime();
  const { today } = useReadModel();
  const { session, plan, state, isClosed, completeSession, abandonSession } = useSession(
    current => current,
  );
  const { runWrite, retryWrite } = useWrite();
  const retrySave = useSaveRetry();
  const leaveScreen = useLeaveGuard(true, handleDone);
  const [isDayOffTaken, setIsDayOffTaken] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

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

  function completeWith(chosenOutcome: Outcome): void {
    runWrite(() => {
      completeSession(buildCompletion(chosenOutcome));
      leaveScreen(RETURN_HOME);
    });
  }

  function handleDone(): void {
    if (isClosed || isPrimaryActionLocked(state, runtime.clock.now())) return;
    if (outcome === null || isLowerTestResult(plan, outcome)) setHasSubmitted(true);
    else completeWith(outcome);
  }

  /** A result that is too low for a baseline ends the session early, so the day stays open. */
  function rejectResult(nextStep: NextStep): void {
    runWrite(() => {
      abandonSession(state.phase.startedAt);
      if (nextStep === 'postpone') return leaveScreen(RETURN_HOME);
      if (nextStep === 'enterNumber') return leaveScreen(buildBaselineSetupAction(activityId));
      startSession(runtime, activityId, kind === 'max' ? 'max' : 'planned');
      leaveScreen(StackActions.replace('Session'));
    });
  }

  // The rating can change after Done failed, so its retry starts over unless the session is stored.
  const retryDone = retryWrite && (isClosed ? retryWrite : handleDone);

  const position = {
    train: describeSessionPosition(session.planIndex, plan.settings.blockLength),
    test: t('today.testOverline', { number: session.blockNumber }),
    max: t('common.findMax'),
  }[kind];

  return (
    <Screen
      footer={
        <>
          <WriteErrorBanner onRetry={retryDone ?? retrySave} />
          <FieldError
            message={hasSubmitted && isUnrated ? t('finish.ratingRequired') : null}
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
          isOpen={hasSubmitted}
          proposedOutcome={outcome}
          onChoose={completeWith}
          onReject={rejectResult}
          onClose={() => setHasSubmitted(false)}
        />
      )}
    </Screen>
  );
}
