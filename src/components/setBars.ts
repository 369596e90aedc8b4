import type { Unit } from '@/domain/activity';
import type { SetTarget } from '@/domain/plan/targets';
import type { SetResult } from '@/domain/session/session';
import { formatAmount, formatSignedNumber, formatSpokenAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';

export type SetBar = {
  /** Null for a set that was not performed. */
  value: number | null;
  isRecovery: boolean;
  spokenLabel: string;
  caption?: string;
  isPastGoal?: boolean;
};

/** Charts with more bars than this use smaller and shorter labels. */
export const MAX_WIDE_BAR_COUNT = 5;

/** Targets alone. */
export function buildTargetBars(sets: SetTarget[], unit: Unit): SetBar[] {
  return sets.map(({ target, isRecovery }, index) => ({
    value: target,
    isRecovery,
    spokenLabel: t('common.chart.set', {
      number: index + 1,
      amount: formatSpokenAmount(target, unit),
    }),
  }));
}

/** Targets, each with the rest that follows it. */
export function buildPlannedBars(sets: SetTarget[], unit: Unit): SetBar[] {
  return sets.map(({ target, restSec, isRecovery }, index) => ({
    value: target,
    isRecovery,
    caption: formatAmount(restSec, 'seconds'),
    spokenLabel: t(isRecovery ? 'common.chart.plannedRecoverySet' : 'common.chart.plannedSet', {
      number: index + 1,
      amount: formatSpokenAmount(target, unit),
      restSec,
    }),
  }));
}

/** Results against their targets, with an empty bar for each set that was not performed. */
export function buildResultBars(sets: SetTarget[], results: SetResult[], unit: Unit): SetBar[] {
  const captionKey =
    sets.length > MAX_WIDE_BAR_COUNT ? 'common.chart.ofTargetShort' : 'common.chart.ofTarget';
  return sets.map(({ target, isRecovery }, index) => {
    const number = index + 1;
    const actual = results[index]?.actual;
    const caption = t(captionKey, { target });
    if (actual === undefined) {
      return {
        value: null,
        isRecovery,
        caption,
        spokenLabel: t('common.chart.missingResult', { number }),
      };
    }
    const amount = formatSpokenAmount(actual, unit);
    if (target === 0)
      return { value: actual, isRecovery, spokenLabel: t('common.chart.set', { number, amount }) };
    const isPastGoal = actual > target;
    return {
      value: actual,
      isRecovery,
      isPastGoal,
      caption: isPastGoal ? formatSignedNumber(actual - target) : caption,
      spokenLabel: t('common.chart.result', { number, amount, target }),
    };
  });
}
