import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Minus from 'lucide-react-native/icons/minus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

import type { LocalDate } from '@/domain/localDate';
import { getDayStatus, type CalendarDay, type DayStatus } from '@/domain/plan/calendar';
import type { DayChange } from '@/domain/plan/dayChange';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text, type TextColor } from '@/ui/Text';

export const DAY_STYLES: Record<DayStatus, { className: string; color: TextColor }> = {
  done: { className: 'bg-foreground', color: 'background' },
  testDone: { className: 'bg-foreground', color: 'background' },
  endedEarly: { className: 'bg-inset', color: 'foreground' },
  due: { className: 'bg-accent', color: 'accentForeground' },
  planned: { className: 'bg-accent-tint', color: 'accentText' },
  test: { className: 'bg-highlight', color: 'highlightForeground' },
  afterTest: { className: 'border border-dashed border-outline', color: 'foreground' },
  free: { className: '', color: 'muted' },
};

export const CHANGE_ICONS: Record<DayChange['type'], LucideIcon> = {
  dayOff: Coffee,
  added: CalendarPlus,
  movedTo: MoveHorizontal,
  movedFrom: MoveHorizontal,
  break: Pause,
};

type DateTileProps = {
  date: LocalDate;
  status: DayStatus;
  /** The line below the day of the month. A string is set in the tile's color. */
  detail: ReactNode;
  className?: string;
};

/** A date in the colors of `status`. It fills the width of its parent unless `className` sets one. */
export function DateTile({ date, status, detail, className }: DateTileProps): ReactNode {
  const { className: statusClassName, color } = DAY_STYLES[status];
  return (
    <View
      className={cx('h-11.5 items-center justify-center rounded-tile', statusClassName, className)}
    >
      <Text variant={status === 'free' ? 'figureLight' : 'figure'} color={color}>
        {formatDate(date, 'day')}
      </Text>
      <View className="h-3.5 items-center justify-center">
        {typeof detail === 'string' ? (
          <Text variant="figureSmall" color={color} className="uppercase">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
    </View>
  );
}

/** A date with its weekday, at the start of a list row. */
export function RowDateTile({ date, status }: Pick<DateTileProps, 'date' | 'status'>): ReactNode {
  return (
    <DateTile
      date={date}
      status={status}
      detail={formatDate(date, 'weekdayShort')}
      className="w-11.5"
    />
  );
}

function renderDetail(
  { plannedSession, change, isToday }: CalendarDay,
  status: DayStatus,
): ReactNode {
  if (status === 'done') return <Icon icon={Check} color="background" size="small" />;
  if (status === 'endedEarly') return <Icon icon={Minus} size="small" />;
  if (status === 'test' || status === 'testDone') return t('common.test');
  if (plannedSession?.kind === 'train') return String(plannedSession.total);
  if (change) return <Icon icon={CHANGE_ICONS[change.type]} color="muted" size="small" />;
  return isToday ? <View className="size-1.5 rounded-full bg-accent" /> : null;
}

/** One activity's day in a week strip or a month grid. */
export function DayTile({ day }: { day: CalendarDay }): ReactNode {
  const status = getDayStatus(day);
  return <DateTile date={day.date} status={status} detail={renderDetail(day, status)} />;
}
