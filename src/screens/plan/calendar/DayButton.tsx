import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DayTile } from '@/components/DayTile';
import type { LocalDate } from '@/domain/localDate';
import { getCombinedStatus, type ActivityDay } from '@/domain/plan/calendar';
import { describeCombinedDay, describeDay } from '@/i18n/describeDay';

import { usePlanActions } from '../planActions';
import { CombinedDayTile } from './CombinedDayTile';

const RING_CLASS_NAME = 'absolute -inset-px rounded-input border-2';

type DayButtonProps = {
  date: LocalDate;
  activityDays: ActivityDay[];
  /** Null combines all of `activityDays` in one tile. */
  activityId: string | null;
  isSelected: boolean;
};

export function DayButton({
  date,
  activityDays,
  activityId,
  isSelected,
}: DayButtonProps): ReactNode {
  const { openSheet } = usePlanActions();
  const days = activityDays.map(({ day }) => day);
  const single = activityDays.find(({ plan }) => plan.activity.id === activityId);
  // A session due today has its own color.
  const hasTodayRing = days.some(day => day.isToday) && getCombinedStatus(days) !== 'due';

  return (
    <Pressable
      role="button"
      aria-label={
        single
          ? describeDay(single.day, single.plan.activity.unit)
          : describeCombinedDay(date, activityDays)
      }
      onPress={() => openSheet({ type: 'day', date, activityId })}
      className="p-0.5 active:opacity-60"
    >
      {single ? <DayTile day={single.day} /> : <CombinedDayTile days={days} />}
      {hasTodayRing && <View className={`${RING_CLASS_NAME} border-accent`} />}
      {isSelected && <View className={`${RING_CLASS_NAME} border-foreground`} />}
    </Pressable>
  );
}
