import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { SessionPreview } from '@/components/SessionPreview';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import type { Plan } from '@/domain/plan/plan';
import type { BlockSession } from '@/domain/plan/projection';
import { useStartSession } from '@/hooks/useStartSession';
import { useWrite } from '@/hooks/useWrite';
import { describeSessionPosition, getStartLabel } from '@/i18n/describeSession';
import { joinParts } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { FeatureCard } from '@/ui/Card';

import { ActivityHeading } from './ActivityHeading';

type NextSessionCardProps = { plan: Plan; session: BlockSession; isDue: boolean };

export function NextSessionCard({ plan, session, isDue }: NextSessionCardProps): ReactNode {
  const { activity, settings } = plan;
  const startSession = useStartSession();
  const { runWrite, retryWrite } = useWrite();

  return (
    <FeatureCard className="gap-3">
      {session.kind === 'test' ? (
        <ActivityHeading
          activity={activity}
          overline={t('today.testOverline', { number: session.blockNumber })}
        />
      ) : (
        <ActivityHeading
          activity={activity}
          overline={joinParts([
            t(`common.method.${activity.method}`),
            describeSessionPosition(session.index, settings.blockLength),
          ])}
          badgeLabel={t('common.load', { percent: session.factorPercent })}
        />
      )}
      <SessionPreview
        session={session}
        unit={activity.unit}
        extraStat={{ value: activity.baseline ?? 0, label: t('common.stats.baseline') }}
      />
      <WriteErrorBanner onRetry={retryWrite} />
      <Button
        label={getStartLabel(session, isDue)}
        icon={Play}
        variant={isDue ? 'primary' : 'secondary'}
        onPress={() => runWrite(() => startSession(activity.id, 'planned'))}
      />
    </FeatureCard>
  );
}
