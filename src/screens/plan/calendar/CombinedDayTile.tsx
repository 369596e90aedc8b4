import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateTile, DayTile } from '@/components/DayTile';
import {
  getCombinedStatus,
  hasSession,
  type CalendarDay,
  type DayStatus,
} from '@/domain/plan/calendar';

/** Two rows of four dots fit in a tile. */
const MAX_DOT_COUNT = 8;

const DOT_CLASS_NAMES: Record<DayStatus, string> = {
  done: 'bg-background',
  testDone: 'bg-background',
  endedEarly: 'bg-foreground',
  due: 'bg-accent-foreground',
  planned: 'bg-accent-text',
  test: 'bg-highlight-foreground',
  afterTest: 'bg-muted',
  free: 'bg-muted',
};

/** One date across activities, with a dot for each activity that has a session on it. */
export function CombinedDayTile({ days }: { days: CalendarDay[] }): ReactNode {
  const [firstDay] = days;
  if (!firstDay) return null;
  const status = getCombinedStatus(days);
  if (status === 'free') return <DayTile day={days.find(day => day.change) ?? firstDay} />;

  const dotCount = days.filter(hasSession).length;
  const dots = (
    <View className="w-6 flex-row flex-wrap justify-center gap-0.5">
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} className={`size-1 rounded-full ${DOT_CLASS_NAMES[status]}`} />
      ))}
    </View>
  );
  return (
    <DateTile
      date={firstDay.date}
      status={status}
      detail={dotCount > MAX_DOT_COUNT ? `×${dotCount}` : dots}
    />
  );
}
