import type { ReactNode } from 'react';

import { BASELINE_RANGES } from '@/domain/activity';
import type { Outcome } from '@/domain/plan/completion';
import { summarizeResults } from '@/domain/session/session';
import { formatAmount, formatSpokenAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';

import { useSession } from '../sessionContext';

/** What follows a result that is too low for a baseline. */
export type NextStep = 'retry' | 'enterNumber' | 'postpone';

type BaselineDialogProps = {
  isOpen: boolean;
  /** Null when the result is too low to be a baseline. */
  proposedOutcome: Outcome | null;
  onChoose: (outcome: Outcome) => void;
  onReject: (nextStep: NextStep) => void;
  onClose: () => void;
};

/** Asks what to do with a measured result that is below the baseline, or below the baseline range. */
export function BaselineDialog({
  isOpen,
  proposedOutcome,
  onChoose,
  onReject,
  onClose,
}: BaselineDialogProps): ReactNode {
  const { unit, baseline } = useSession(({ plan }) => plan.activity);
  const total = useSession(({ state }) => summarizeResults(state.results).total);
  const dialogProps = { isOpen, onClose, cancelLabel: t('common.cancel') };

  if (proposedOutcome === null) {
    return (
      <ChoiceDialog
        {...dialogProps}
        title={t('finish.tooLowDialog.title')}
        body={t('finish.tooLowDialog.body', {
          amount: formatSpokenAmount(BASELINE_RANGES[unit].min, unit),
        })}
        choices={[
          { label: t('finish.tooLowDialog.retry'), onPress: () => onReject('retry') },
          {
            label: t('finish.tooLowDialog.enter'),
            variant: 'secondary',
            onPress: () => onReject('enterNumber'),
          },
          {
            label: t('finish.tooLowDialog.later'),
            variant: 'secondary',
            onPress: () => onReject('postpone'),
          },
        ]}
      />
    );
  }

  const values = { result: formatAmount(total, unit), baseline: formatAmount(baseline ?? 0, unit) };
  return (
    <ChoiceDialog
      {...dialogProps}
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
    />
  );
}
