import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants';

import { CardTitleRow } from '@/components/CardTitleRow';
import { getWeekday, getWeekRange, listDates, type LocalDate } from '@/domain/localDate';
import { toggleTrainingDay } from '@/domain/plan/overrides';
import type { Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Text } from '@/ui/Text';

import { usePlanActions } from '../planActions';

type WeekdayToggleProps = { date: LocalDate; isOn: boolean; onPress: () => void };

function WeekdayToggle({ date, isOn, onPress }: WeekdayToggleProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={formatDate(date, 'weekday')}
      aria-checked={isOn}
      onPress={onPress}
      className={cx(
        'h-touch flex-1 items-center justify-center rounded-full active:opacity-70',
        isOn ? 'bg-foreground' : 'bg-inset',
      )}
    >
      <Text variant={isOn ? 'figure' : 'figureLight'} color={isOn ? 'background' : 'muted'}>
        {formatDate(date, 'weekdayShort')}
      </Text>
    </Pressable>
  );
}

export function TrainingDaysCard({ plan }: { plan: Plan }): ReactNode {
  const { today, firstWeekday } = useReadModel();
  const { applyChange } = usePlanActions();
  const [isRefused, setIsRefused] = useState(false);
  const { trainingDays } = plan.settings;
  const isTrainingDay = (date: LocalDate): boolean => trainingDays.includes(getWeekday(date));

  function toggleWeekday(date: LocalDate): void {
    const changedPlan = toggleTrainingDay(plan, getWeekday(date));
    setIsRefused(changedPlan === null);
    if (changedPlan === null) return;
    const titleKey = isTrainingDay(date) ? 'trainingDayOff' : 'trainingDayOn';
    applyChange({
      title: t(`plan.notice.${titleKey}`, { weekday: formatDate(date, 'weekday') }),
      plans: [plan],
      changePlan: () => changedPlan,
    });
  }

  return (
    <Card className="gap-2.5">
      <CardTitleRow
        title={t('plan.trainingDays.title')}
        caption={t('plan.trainingDays.count', { count: trainingDays.length })}
      />
      <View className="-mx-2 flex-row gap-0.75">
        {listDates(getWeekRange(today, firstWeekday)).map(date => (
          <WeekdayToggle
            key={date}
            date={date}
            isOn={isTrainingDay(date)}
            onPress={() => toggleWeekday(date)}
          />
        ))}
      </View>
      <FieldError message={isRefused ? t('plan.trainingDays.lastDay') : null} />
    </Card>
  );
}
