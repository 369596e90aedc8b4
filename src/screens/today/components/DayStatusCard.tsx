import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import { saveSchedules } from '@/application/plans';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import type { LocalDate } from '@/domain/localDate';
import { getBreakEndDate, updateSettings, type Plan } from '@/domain/plan/plan';
import type { BlockSession } from '@/domain/plan/projection';
import { hasTrainedToday } from '@/domain/plan/schedule';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { formatDate, formatDuePhrase } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

type DayStatusCardProps = { plan: Plan; nextSession: BlockSession; today: LocalDate };

/** Explains why no session is due today, and when the next one is. */
export function DayStatusCard({ plan, nextSession, today }: DayStatusCardProps): ReactNode {
  const runtime = useRuntime();
  const { runWrite, retryWrite } = useWrite();
  const breakEndDate = getBreakEndDate(plan, today);
  const subtitle = t(nextSession.kind === 'test' ? 'today.nextTestDue' : 'today.nextSessionDue', {
    due: formatDuePhrase(nextSession.date, today),
  });

  if (breakEndDate === null) {
    const isDone = hasTrainedToday(plan.lastCompletedDate, today);
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={isDone ? Check : Coffee} />}
          title={t(isDone ? 'today.done' : 'common.restDay')}
          subtitle={subtitle}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Pause} />}
          title={t('common.onBreak', { date: formatDate(breakEndDate, 'medium') })}
          subtitle={subtitle}
        />
        <Button
          label={t('common.endBreak')}
          variant="ghost"
          size="compact"
          onPress={() =>
            runWrite(() => saveSchedules(runtime, [updateSettings(plan, { resumeDate: null })]))
          }
        />
      </ListGroup>
      <WriteErrorBanner onRetry={retryWrite} />
    </>
  );
}
