import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ResultSummary } from '@/components/ResultSummary';
import type { Plan } from '@/domain/plan/plan';
import type { Session } from '@/domain/session/session';
import { getRecordedDurationSec, type SessionRecord } from '@/domain/statistics/sessionRecord';
import { describeSessionEnd, describeSessionKind } from '@/i18n/describeSession';
import { formatAmount, joinParts } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { FeatureCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

function describeOutcome(session: Session, { activity }: Plan): string | null {
  if (session.kind === 'train') return describeSessionEnd(session);
  return session.newBaseline === null
    ? t('history.session.baselineKept')
    : t('history.detail.newBaseline', { amount: formatAmount(session.newBaseline, activity.unit) });
}

type RecordCardProps = { record: SessionRecord; plan: Plan };

export function RecordCard({ record: { session, results }, plan }: RecordCardProps): ReactNode {
  const isTraining = session.kind === 'train';
  const kindName = describeSessionKind(session);
  const block = t('history.detail.block', { number: session.blockNumber });
  const position = t('common.sessionPosition', {
    number: session.planIndex + 1,
    blockLength: plan.settings.blockLength,
  });
  const outcome = describeOutcome(session, plan);

  return (
    <FeatureCard className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View accessible role="heading" className="shrink">
          <Text variant="overline" color="muted">
            {isTraining ? joinParts([kindName, block]) : block}
          </Text>
          <Text variant="title">{isTraining ? position : kindName}</Text>
        </View>
        {outcome !== null && (
          <View className="shrink">
            <Badge label={outcome} />
          </View>
        )}
      </View>
      <ResultSummary
        session={session}
        results={results}
        unit={plan.activity.unit}
        durationSec={getRecordedDurationSec(session)}
      />
    </FeatureCard>
  );
}
