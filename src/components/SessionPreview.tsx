import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Unit } from '@/domain/activity';
import type { BlockSession } from '@/domain/plan/projection';
import { t } from '@/i18n/translate';
import { StatRow, type Stat } from '@/ui/StatRow';
import { Text } from '@/ui/Text';

import { LargeAmount } from './LargeAmount';
import { SetBarChart } from './SetBarChart';
import { buildPlannedBars } from './setBars';

type SessionPreviewProps = {
  session: BlockSession;
  unit: Unit;
  /** Follows the total and the estimate of a train session. */
  extraStat: Stat;
};

/** Every set and rest of a train session, or the number to beat in a test. */
export function SessionPreview({ session, unit, extraStat }: SessionPreviewProps): ReactNode {
  if (session.kind === 'test') {
    return (
      <View accessible className="gap-1">
        <LargeAmount
          value={session.goal}
          label={t(`common.testGoal.${unit}`, { count: session.goal })}
        />
        <Text color="muted">{t('common.testGoal.description')}</Text>
      </View>
    );
  }
  return (
    <>
      <SetBarChart bars={buildPlannedBars(session.sets, unit)} isAnimated />
      <StatRow
        stats={[
          { value: session.total, label: t(`common.stats.total.${unit}`) },
          {
            value: t('common.minutes', { count: session.estimatedMinutes }),
            label: t(`common.stats.estimate.${unit}`),
          },
          extraStat,
        ]}
      />
    </>
  );
}
