import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SetBarChart } from '@/components/SetBarChart';
import { buildTargetBars } from '@/components/setBars';
import { BASELINE_RANGES } from '@/domain/activity';
import type { Plan } from '@/domain/plan/plan';
import { getNextSession, type PlannedTraining } from '@/domain/plan/projection';
import { sumTargets } from '@/domain/plan/targets';
import type { Session } from '@/domain/session/session';
import { useReadModel } from '@/hooks/useReadModel';
import { formatAmount, formatSpokenAmount, joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { useSession } from '../sessionContext';

function describeChange(session: Session, next: PlannedTraining, { activity }: Plan): string {
  const amount = formatAmount(next.total, activity.unit);
  if (session.kind !== 'train')
    return t('finish.next.newBaseline', { amount, baseline: activity.baseline ?? 0 });
  // Targets move together with the factor, so an equal total means equal sets.
  const difference = next.total - sumTargets(session.targets);
  if (difference === 0) return t('finish.next.same', { percent: next.factorPercent });
  return t(difference > 0 ? 'finish.next.more' : 'finish.next.fewer', {
    amount,
    count: Math.abs(difference),
  });
}

type CardContentProps = { overline: string; headline?: string; detail: string; chart?: ReactNode };

function CardContent({ overline, headline, detail, chart }: CardContentProps): ReactNode {
  return (
    <Card className="mt-auto py-3">
      <View accessible aria-live="polite" className="min-h-15 flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="overline" color="muted">
            {overline}
          </Text>
          {headline !== undefined && <Text variant="heading">{headline}</Text>}
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        {chart}
      </View>
    </Card>
  );
}

/** `nextPlan` is the plan that Done would store, or null while the session has no outcome. */
export function UpNextCard({ nextPlan }: { nextPlan: Plan | null }): ReactNode {
  const { today } = useReadModel();
  const session = useSession(store => store.session);
  const unit = useSession(({ state }) => state.unit);
  const next = nextPlan && getNextSession(nextPlan, today);

  if (!next) {
    const amount = formatSpokenAmount(BASELINE_RANGES[unit].min, unit);
    return (
      <CardContent
        overline={t('finish.next.title')}
        detail={
          session.kind === 'train' ? t('finish.next.unrated') : t('finish.next.tooLow', { amount })
        }
      />
    );
  }
  const overline = t('finish.next.dated', { date: formatDate(next.date, 'long') });
  if (next.kind === 'test') {
    return (
      <CardContent
        overline={overline}
        headline={t('common.testToBeat', { amount: formatAmount(next.goal, unit) })}
        detail={t('finish.next.testHint')}
      />
    );
  }
  return (
    <CardContent
      overline={overline}
      headline={joinParts(next.sets.map(set => set.target))}
      detail={describeChange(session, next, nextPlan)}
      chart={<SetBarChart bars={buildTargetBars(next.sets, unit)} size="mini" isAnimated />}
    />
  );
}
