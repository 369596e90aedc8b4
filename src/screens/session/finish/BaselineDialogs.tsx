import type { ReactNode } from 'react';

import { BASELINE_RANGES } from '@/domain/activity';
import type { Outcome } from '@/domain/plan/completion';
import { summarizeResults } from '@/domain/session/session';
import { formatAmount, formatSpokenAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';

import { useSession } from '../sessionContext';

type DialogProps = { isOpen: boolean; onClose: () => void };

type LowerResultDialogProps = DialogProps & {
  proposedOutcome: Outcome;
  onChoose: (outcome: Outcome) => void;
};

export function LowerResultDialog({
  isOpen,
  proposedOutcome,
  onChoose,
  onClose,
}: LowerResultDialogProps): ReactNode {
  const { unit, baseline } = useSession(({ plan }) => plan.activity);
  const total = useSession(({ state }) => summarizeResults(state.results).total);
  const values = { result: formatAmount(total, unit), baseline: formatAmount(baseline ?? 0, unit) };
  return (
    <ChoiceDialog
      isOpen={isOpen}
      title={t('finish.lowerDialog.title')}
      body={t('finish.lowerDialog.body', values)}
      choices={[
        { label: t('finish.lowerDialog.accept', values), onPress: () => onChoose(proposedOutcome) },
        {
          label: t('finish.lowerDialog.retake'),
          variant: 'secondary',
          onPress: () => onChoose({ type: 'planKept' }),
        },
        {
          label: t('finish.lowerDialog.nextBlock'),
          variant: 'secondary',
          onPress: () => onChoose({ type: 'testWaived' }),
        },
      ]}
      cancelLabel={t('common.cancel')}
      onClose={onClose}
    />
  );
}

type TooLowDialogProps = DialogProps & {
  onRetry: () => void;
  onEnterNumber: () => void;
  onPostpone: () => void;
};

export function TooLowDialog({
  isOpen,
  onRetry,
  onEnterNumber,
  onPostpone,
  onClose,
}: TooLowDialogProps): ReactNode {
  const unit = useSession(({ state }) => state.unit);
  return (
    <ChoiceDialog
      isOpen={isOpen}
      title={t('finish.tooLowDialog.title')}
      body={t('finish.tooLowDialog.body', {
        amount: formatSpokenAmount(BASELINE_RANGES[unit].min, unit),
      })}
      choices={[
        { label: t('finish.tooLowDialog.retry'), onPress: onRetry },
        { label: t('finish.tooLowDialog.enter'), variant: 'secondary', onPress: onEnterNumber },
        { label: t('finish.tooLowDialog.later'), variant: 'secondary', onPress: onPostpone },
      ]}
      cancelLabel={t('common.cancel')}
      onClose={onClose}
    />
  );
}
