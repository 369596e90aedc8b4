import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';

import type { LocalDate } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';
import { t } from '@/i18n/translate';
import { ButtonRow, RowButton } from '@/ui/Button';

import { usePlanActions } from '../planActions';
import { buildDayOffChange } from '../scheduleChanges';

type RescheduleButtonsProps = {
  /** The plans with a session on `date`. */
  plans: Plan[];
  date: LocalDate;
  activityId: string | null;
};

export function RescheduleButtons({ plans, date, activityId }: RescheduleButtonsProps): ReactNode {
  const { openSheet, applyChange } = usePlanActions();
  return (
    <ButtonRow>
      <RowButton
        label={t(plans.length > 1 ? 'plan.day.moveAll' : 'plan.day.move')}
        icon={CalendarArrowDown}

        onPress={() => openSheet({ type: 'move', date, activityId })}
      />
      <RowButton
        label={t('plan.day.takeOff')}
        icon={Coffee}

        onPress={() => applyChange(buildDayOffChange(plans, date))}
      />
    </ButtonRow>
  );
}
