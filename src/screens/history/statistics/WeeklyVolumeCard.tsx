import { useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { ReadModel } from '@/application/readModel';
import { readWeekVolumes } from '@/data/statistics';
import type { Activity } from '@/domain/activity';
import type { DateRange, LocalDate } from '@/domain/localDate';
import { getWeekPageRange } from '@/domain/statistics/weeklyVolume';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { StepButtons } from './StepButtons';
import { WeeklyVolumeChart } from './WeeklyVolumeChart';

function formatWeekRange({ firstDate, lastDate }: DateRange): string {
  return t('history.weeks.range', {
    firstDate: formatDate(firstDate, 'dayAndMonth'),
    lastDate: formatDate(lastDate, 'fullShort'),
  });
}

type WeeklyVolumeCardProps = {
  activity: Activity;
  readModel: ReadModel;
  firstSessionDate: LocalDate | null;
};

export function WeeklyVolumeCard({
  activity: { id, unit },
  readModel,
  firstSessionDate,
}: WeeklyVolumeCardProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const { range, weeks } = useMemo(() => {
    const pageRange = getWeekPageRange(readModel.today, readModel.firstWeekday, pageIndex);
    return { range: pageRange, weeks: readWeekVolumes(readModel.database, id, pageRange) };
  }, [readModel, id, pageIndex]);

  function showPage(index: number): void {
    setPageIndex(index);
    AccessibilityInfo.announceForAccessibility(
      formatWeekRange(getWeekPageRange(readModel.today, readModel.firstWeekday, index)),
    );
  }

  return (
    <Card className="gap-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text role="heading" variant="overline" color="muted">
            {t(`history.weeks.title.${unit}`)}
          </Text>
          <Text variant="captionStrong">{formatWeekRange(range)}</Text>
        </View>
        <StepButtons
          previous={{
            label: t('history.weeks.previous'),
            isDisabled: firstSessionDate === null || firstSessionDate >= range.firstDate,
            onPress: () => showPage(pageIndex + 1),
          }}
          next={{
            label: t('history.weeks.next'),
            isDisabled: pageIndex === 0,
            onPress: () => showPage(pageIndex - 1),
          }}
        />
      </View>
      <WeeklyVolumeChart weeks={weeks} unit={unit} />
    </Card>
  );
}
