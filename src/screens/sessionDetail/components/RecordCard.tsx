import type { ReactNode } from 'react';

import { CardHeading } from '@/components/CardHeading';
import { ResultSummary } from '@/components/ResultSummary';
import type { Plan } from '@/domain/plan/plan';
import type { Session } from '@/domain/session/session';
import { getRecordedDurationSec, type SessionRecord } from '@/domain/statistics/sessionRecord';
import {
  describeSessionEnd,
  describeSessionKind,
  describeSessionPosition,
} from '@/i18n/describeSession';
import { formatAmount, joinParts } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { FeatureCard } from '@/ui/Card';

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
  const block = t('common.block', { number: session.blockNumber });
  const position = describeSessionPosition(session.planIndex, plan.settings.blockLength);

  return (
    <FeatureCard className="gap-3">
      <CardHeading
        overline={isTraining ? joinParts([kindName, block]) : block}
        title={isTraining ? position : kindName}
        badgeLabel={describeOutcome(session, plan)}
      />
      <ResultSummary
        session={session}
        results={results}
        unit={plan.activity.unit}
        durationSec={getRecordedDurationSec(session)}
      />
    </FeatureCard>
  );
}
