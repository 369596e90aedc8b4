import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Unit } from '@/domain/activity';
import { countDaysBetween, getMonthStart, type LocalDate } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';
import { getNextBlockStart, projectBlock, type BlockSession } from '@/domain/plan/projection';
import { useReadModel } from '@/hooks/useReadModel';
import { describeTotalAndEstimate } from '@/i18n/describeSession';
import { formatAmount, joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { ListGroup } from '@/ui/ListGroup';
import { SectionLabel } from '@/ui/SectionLabel';
import { Text } from '@/ui/Text';

import { formatSessionName } from '../describePlan';
import { PlannedSessionRow } from './PlannedSessionRow';

/** Appends "Today" or "Tomorrow" to `name`, or the day and month if `date` is in another month. */
function formatTitle(name: string, date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 1)
    return joinParts([name, t(dayCount === 0 ? 'common.today' : 'common.tomorrow')]);
  const isThisMonth = getMonthStart(date) === getMonthStart(today);
  return isThisMonth ? name : joinParts([name, formatDate(date, 'dayAndMonth')]);
}

function formatSubtitle(session: BlockSession, unit: Unit): string {
  if (session.kind === 'test') {
    return t('plan.comingUp.test', { amount: formatAmount(session.goal, unit) });
  }
  return describeTotalAndEstimate(session, unit);
}

export function ComingUpList({ plan }: { plan: Plan }): ReactNode {
  const { today } = useReadModel();
  const { activity } = plan;
  const sessions = projectBlock(plan, today);
  const nextBlockStart = getNextBlockStart(plan, today);
  const hasForecast = sessions.some(session => session.kind === 'train' && session.forecastRange);

  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        <SectionLabel label={t('plan.comingUp.title')} />
        {hasForecast && (
          <Text variant="caption" color="muted">
            {t('plan.comingUp.assumption')}
          </Text>
        )}
      </View>
      <ListGroup>
        {sessions.map(session => (
          <PlannedSessionRow
            key={session.index}
            activity={activity}
            session={session}
            title={formatTitle(formatSessionName(session, plan), session.date, today)}
            subtitle={formatSubtitle(session, activity.unit)}
          />
        ))}
        {nextBlockStart && (
          <PlannedSessionRow
            activity={activity}
            session={nextBlockStart}
            title={formatTitle(
              t('plan.comingUp.nextBlock', { number: nextBlockStart.blockNumber }),
              nextBlockStart.date,
              today,
            )}
            subtitle={t('plan.comingUp.nextBlockHint')}
          />
        )}
      </ListGroup>
    </>
  );
}
