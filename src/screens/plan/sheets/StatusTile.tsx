import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Minus from 'lucide-react-native/icons/minus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_STYLES } from '@/components/DayTile';
import { getDayStatus, type CalendarDay, type DayStatus } from '@/domain/plan/calendar';
import { Icon } from '@/ui/Icon';

const STATUS_ICONS: Record<DayStatus, LucideIcon> = {
  done: Check,
  testDone: Trophy,
  endedEarly: Minus,
  due: Flame,
  planned: Flame,
  test: Trophy,
  afterTest: CalendarDays,
  free: Coffee,
};

/** The status of `day` as an icon in the colors of its calendar tile. */
export function StatusTile({ day }: { day: CalendarDay }): ReactNode {
  const status = getDayStatus(day);
  const { className, color } = DAY_STYLES[status];
  return (
    <View className={`size-9 items-center justify-center rounded-icon ${className}`}>
      <Icon icon={STATUS_ICONS[status]} color={color} />
    </View>
  );
}
