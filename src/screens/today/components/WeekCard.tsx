import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardTitleRow } from '@/components/CardTitleRow';
import { DayTile } from '@/components/DayTile';
import type { LocalDate } from '@/domain/localDate';
import { isCompletedDay, type CalendarDay } from '@/domain/plan/calendar';
import type { Plan } from '@/domain/plan/plan';
import { getTestDate } from '@/domain/plan/projection';
import { describeDay } from '@/i18n/describeDay';
import { joinParts } from '@/i18n/formatAmount';
import { formatDate, formatUpcomingDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

type WeekCardProps = { plan: Plan; week: CalendarDay[]; today: LocalDate };

export function WeekCard({ plan, week, today }: WeekCardProps): ReactNode {
  const testDate = getTestDate(plan, today) ?? today;
  const summary = joinParts([
    t('today.week.doneCount', { count: week.filter(isCompletedDay).length }),
    testDate === today
      ? t('today.week.testToday')
      : t('today.week.testOn', { date: formatUpcomingDate(testDate, today) }),
  ]);

  return (
    <Card className="gap-2.5">
      <CardTitleRow title={t('today.week.title')} caption={summary} />
      <View className="-mx-1.5 -mb-1 flex-row gap-1">
        {week.map(day => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={describeDay(day, plan.activity.unit)}
            className="flex-1 gap-1.5"
          >
            <Text
              variant="figureSmall"
              color={day.isToday ? 'accentText' : 'muted'}
              className="text-center"
            >
              {formatDate(day.date, 'weekdayInitial')}
            </Text>
            <DayTile day={day} />
          </View>
        ))}
      </View>
    </Card>
  );
}
