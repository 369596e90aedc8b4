import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ReadModel } from '@/application/readModel';
import { listBaselineValues, readSessionTotals } from '@/data/statistics';
import type { Activity } from '@/domain/activity';
import { buildBaselinePoints } from '@/domain/statistics/baselineSeries';
import { formatAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { StatRow } from '@/ui/StatRow';

import { BaselineCard } from './BaselineCard';
import { WeeklyVolumeCard } from './WeeklyVolumeCard';

type StatisticsViewProps = { activity: Activity; readModel: ReadModel };

export function StatisticsView({ activity, readModel }: StatisticsViewProps): ReactNode {
  const { id, unit } = activity;
  const { points, sessionCount, total, bestSet, firstDate } = useMemo(
    () => ({
      points: buildBaselinePoints(listBaselineValues(readModel.database, id)),
      ...readSessionTotals(readModel.database, id),
    }),
    [readModel, id],
  );

  return (
    <ScrollView contentContainerClassName="gap-3 px-screen pt-1 pb-3">
      {/* The key moves the selection to a newly added point. */}
      <BaselineCard
        key={points.length}
        activity={activity}
        points={points}
        today={readModel.today}
      />
      <WeeklyVolumeCard activity={activity} readModel={readModel} firstSessionDate={firstDate} />
      <Card>
        <StatRow
          stats={[
            {
              value: unit === 'reps' ? bestSet : formatAmount(bestSet, unit),
              label: t('history.totals.bestSet'),
            },
            {
              value: t('history.totals.number', { value: sessionCount }),
              label: t('history.totals.sessions', { count: sessionCount }),
            },
            {
              value: t('history.totals.number', { value: total }),
              label: t(`common.stats.total.${unit}`),
            },
          ]}
        />
      </Card>
    </ScrollView>
  );
}
