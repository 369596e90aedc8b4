import type { SummaryRow } from '@/components/SummaryTable';
import { INITIAL_FACTOR_PERCENT } from '@/domain/plan/factor';
import { buildSetTargets } from '@/domain/plan/targets';
import { formatAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';

/** Rests do not depend on the baseline or the factor. */
const EXAMPLE_INPUT = { baseline: 20, factorPercent: INITIAL_FACTOR_PERCENT };

const EXAMPLES = [
  { key: 'climbReps', method: 'CLIMB', unit: 'reps', isRecovery: false },
  { key: 'climbHolds', method: 'CLIMB', unit: 'seconds', isRecovery: false },
  { key: 'surgeWork', method: 'SURGE', unit: 'reps', isRecovery: false },
  { key: 'surgeRecovery', method: 'SURGE', unit: 'reps', isRecovery: true },
] as const;

/** The rest after each kind of set at `defaultRestSec`. */
export function listRestExamples(defaultRestSec: number): SummaryRow[] {
  return EXAMPLES.map(({ key, method, unit, isRecovery }) => {
    const sets = buildSetTargets({ ...EXAMPLE_INPUT, method, unit, defaultRestSec });
    const restSec = sets.find(set => set.isRecovery === isRecovery)?.restSec ?? 0;
    return {
      key,
      label: t(`settings.rest.examples.${key}`),
      value: formatAmount(restSec, 'seconds'),
    };
  });
}
