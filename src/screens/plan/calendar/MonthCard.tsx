import { useMemo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { readCalendar } from '@/application/calendar';
import { getMonthRange, type LocalDate } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { t } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { SURFACE_CLASS_NAME } from '@/ui/Card';

import { DayButton } from './DayButton';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthSwipe } from './MonthSwipe';
import { useMonth } from './useMonth';

type MonthCardProps = {
  plans: Plan[];
  /** Null shows all of `plans` together. */
  activityId: string | null;
  selectedDate: LocalDate | null;
};

export function MonthCard({ plans, activityId, selectedDate }: MonthCardProps): ReactNode {
  const readModel = useReadModel();
  const { monthStart, isAnchorMonth, shiftShownMonth, showAnchorMonth } = useMonth(readModel.today);
  const daysByDate = useMemo(
    () => readCalendar(readModel, plans, getMonthRange(monthStart)),
    [readModel, plans, monthStart],
  );

  const todayButton = (
    <Pressable
      role="button"
      aria-label={t('plan.month.current')}
      onPress={showAnchorMonth}
      className="min-h-touch justify-center active:opacity-60"
    >
      <Badge label={t('common.today')} isFixedSize />
    </Pressable>
  );
  return (
    <View className={`rounded-card px-1 pt-1.5 pb-3.5 ${SURFACE_CLASS_NAME}`}>
      <MonthHeader
        monthStart={monthStart}
        onShift={shiftShownMonth}
        action={!isAnchorMonth && todayButton}
      />
      <MonthSwipe onShift={shiftShownMonth}>
        <MonthGrid
          monthStart={monthStart}
          renderDate={date => (
            <DayButton
              date={date}
              activityDays={daysByDate.get(date) ?? []}
              activityId={activityId}
              isSelected={date === selectedDate}
            />
          )}
        />
      </MonthSwipe>
      <Legend hasDots={activityId === null} />
    </View>
  );
}
