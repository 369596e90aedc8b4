import type { ComponentProps, ReactNode } from 'react';

import type { Method } from '@/domain/activity';
import { INITIAL_FACTOR_PERCENT } from '@/domain/plan/factor';
import { buildSetTargets, STANDARD_REST_SEC } from '@/domain/plan/targets';

import { SetBarChart } from './SetBarChart';
import { buildTargetBars } from './setBars';

const EXAMPLE_INPUT = {
  unit: 'reps',
  baseline: 20,
  factorPercent: INITIAL_FACTOR_PERCENT,
  defaultRestSec: STANDARD_REST_SEC,
} as const;

type MethodChartProps = { method: Method; size: ComponentProps<typeof SetBarChart>['size'] };

/** Illustrates the shape of a method with an example session. */
export function MethodChart({ method, size }: MethodChartProps): ReactNode {
  const sets = buildSetTargets({ ...EXAMPLE_INPUT, method });
  return <SetBarChart bars={buildTargetBars(sets, EXAMPLE_INPUT.unit)} size={size} />;
}
