import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants';

import { getMonthStart, type LocalDate } from '@/domain/localDate';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

import { MonthGrid } from '../calendar/MonthGrid';
import { MonthHeader } from '../calendar/MonthHeader';
import { useMonth } from '../calendar/useMonth';

type ResumeDatePickerProps = { value: LocalDate; onChange: (date: LocalDate) => void };

type DateCellProps = ResumeDatePickerProps & { date: LocalDate; today: LocalDate };

function DateCell({ date, today, value, onChange }: DateCellProps): ReactNode {
  const isSelected = date === value;
  const isInBreak = date >= today && date < value;
  return (
    <Pressable
      role="radio"
      aria-label={formatDate(date, 'long')}
      aria-checked={isSelected}
      disabled={date <= today}
      onPress={() => onChange(date)}
      className={cx('h-touch p-0.5', date < today ? 'opacity-30' : 'active:opacity-60')}
    >
      <View
        className={cx(
          'flex-1 items-center justify-center rounded-tile',
          isSelected && 'bg-accent',
          isInBreak && 'bg-inset',
        )}
      >
        <Text variant="figure" color={isSelected ? 'accentForeground' : 'foreground'}>
          {formatDate(date, 'day')}
        </Text>
      </View>
    </Pressable>
  );
}

/** Picks a date after today, and shades the days of the break before it. */
export function ResumeDatePicker({ value, onChange }: ResumeDatePickerProps): ReactNode {
  const { today } = useReadModel();
  const { monthStart, shiftShownMonth } = useMonth(value);
  return (
    <View className="-mx-3.5">
      <MonthHeader
        monthStart={monthStart}
        onShift={shiftShownMonth}
        isPreviousDisabled={monthStart <= getMonthStart(today)}
      />
      <View role="radiogroup" aria-label={t('plan.break.question')} className="px-1">
        <MonthGrid
          monthStart={monthStart}
          renderDate={date => (
            <DateCell date={date} today={today} value={value} onChange={onChange} />
          )}
        />
      </View>
    </View>
  );
}
