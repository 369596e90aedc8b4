import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

import type { Unit } from '@/domain/activity';
import type { WeekVolume } from '@/domain/statistics/weeklyVolume';
import { formatSpokenAmount } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

const BAR_HEIGHT = { min: 6, max: 58 };

/** A larger total needs the small label to fit its column on the narrowest phone. */
const MAX_WIDE_LABEL_TOTAL = 999;

type WeeklyVolumeChartProps = { weeks: WeekVolume[]; unit: Unit };

export function WeeklyVolumeChart({ weeks, unit }: WeeklyVolumeChartProps): ReactNode {
  const maxTotal = Math.max(1, ...weeks.map(week => week.total));
  return (
    <View className="-mb-1 h-25 flex-row gap-1">
      {weeks.map(({ firstDate, total }) => (
        <View
          key={firstDate}
          accessible
          role="img"
          aria-label={t('history.weeks.week', {
            date: formatDate(firstDate, 'full'),
            amount: formatSpokenAmount(total, unit),
          })}
          className="flex-1 justify-end gap-1"
        >
          <Text
            variant={maxTotal > MAX_WIDE_LABEL_TOTAL ? 'figureSmall' : 'figure'}
            color={total === 0 ? 'muted' : 'foreground'}
            className="-mx-2 text-center"
          >
            {total}
          </Text>
          <View
            className={cx('rounded-bar', total === 0 ? 'bg-inset' : 'bg-accent')}
            style={{ height: Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * total) / maxTotal) }}
          />
          <Text variant="figureSmallLight" color="muted" className="text-center">
            {formatDate(firstDate, 'day')}
          </Text>
        </View>
      ))}
    </View>
  );
}
