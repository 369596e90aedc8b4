import type { ReactNode } from 'react';

import { CHANGE_ICONS } from '@/components/DayTile';
import type { LocalDate } from '@/domain/localDate';
import type { DayChange } from '@/domain/plan/dayChange';
import type { Plan } from '@/domain/plan/plan';
import { t } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';

import { formatDayChange } from '../describePlan';
import { usePlanActions } from '../planActions';
import { buildBreakChange, buildUndoChange } from '../scheduleChanges';

type DayChangeRowProps = { plan: Plan; date: LocalDate; change: DayChange };

/** Says how the day was changed and offers to reverse it. */
export function DayChangeRow({ plan, date, change }: DayChangeRowProps): ReactNode {
  const { applyChange } = usePlanActions();
  const action =
    change.type === 'break'
      ? { label: t('common.endBreak'), onPress: () => applyChange(buildBreakChange([plan], null)) }
      : { label: t('plan.day.undo'), onPress: () => applyChange(buildUndoChange([plan], date)) };
  return (
    <Banner icon={CHANGE_ICONS[change.type]} title={formatDayChange(change)} actions={[action]} />
  );
}
