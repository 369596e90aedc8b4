import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Unit } from '@/domain/activity';
import { summarizeResults, type Session, type SetResult } from '@/domain/session/session';
import { formatDuration, formatSignedNumber } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { StatRow } from '@/ui/StatRow';

import { LargeAmount } from './LargeAmount';
import { SetBarChart } from './SetBarChart';
import { buildResultBars } from './setBars';

type ResultSummaryProps = {
  session: Pick<Session, 'kind' | 'targets'>;
  results: SetResult[];
  unit: Unit;
  durationSec: number;
  /** Makes each set of a train session a button. */
  onPressSet?: (order: number) => void;
};

/** What was performed: every set of a train session, or the single result of a test or Find Max. */
export function ResultSummary({
  session,
  results,
  unit,
  durationSec,
  onPressSet,
}: ResultSummaryProps): ReactNode {
  const { total } = summarizeResults(results);
  const durationStat = { value: formatDuration(durationSec), label: t('common.stats.duration') };

  if (session.kind === 'train') {
    return (
      <>
        <SetBarChart
          bars={buildResultBars(session.targets, results, unit)}
          isAnimated
          onPressBar={onPressSet}
        />
        <StatRow
          stats={[
            { value: total, label: t(`common.stats.total.${unit}`) },
            { value: results.length, label: t('common.stats.sets', { count: results.length }) },
            durationStat,
          ]}
        />
      </>
    );
  }

  const goal = session.targets[0]?.target ?? 0;
  const testStats = [
    { value: goal, label: t('common.stats.goal') },
    { value: formatSignedNumber(total - goal), label: t('common.stats.change') },
  ];
  return (
    <>
      <View accessible>
        <LargeAmount value={total} label={t(`common.unit.${unit}`, { count: total })} />
      </View>
      <StatRow stats={session.kind === 'test' ? [...testStats, durationStat] : [durationStat]} />
    </>
  );
}
