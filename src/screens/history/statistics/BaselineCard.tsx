import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/CardHeading';
import type { Activity } from '@/domain/activity';
import type { LocalDate } from '@/domain/localDate';
import type { BaselinePoint } from '@/domain/statistics/baselineSeries';
import { formatAmount, joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { FeatureCard } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { BaselineChart } from './BaselineChart';
import { describeChange, describePoint, describeSpan, formatAxisDate } from './describeBaseline';
import { EmptyBaselineCard } from './EmptyBaselineCard';
import { StepButtons } from './StepButtons';

type BaselineCardProps = { activity: Activity; points: BaselinePoint[]; today: LocalDate };

export function BaselineCard({ activity, points, today }: BaselineCardProps): ReactNode {
  const { unit } = activity;
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const lastIndex = points.length - 1;
  const selectedIndex = chosenIndex ?? lastIndex;
  const [first, selected, last] = [points[0], points[selectedIndex], points[lastIndex]];
  useAnnouncement(selected && chosenIndex !== null ? describePoint(selected, unit) : null);
  if (!first || !selected || !last) return <EmptyBaselineCard activityId={activity.id} />;

  const span = { first, last, pointCount: points.length };
  return (
    <FeatureCard className="gap-2">
      <CardHeading
        overline={t('history.baseline.title')}
        title={formatAmount(last.value, unit)}
        badgeLabel={last.value === first.value ? null : describeChange(span, today)}
      />
      <BaselineChart
        points={points}
        spokenLabel={describeSpan(span, unit)}
        formatAxisDate={date => formatAxisDate(date, span, today)}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
      />
      <View className="-mb-1.5 flex-row items-center border-t border-border pt-2.5">
        <View accessible className="flex-1">
          <Text variant="captionStrong">
            {joinParts([
              formatAmount(selected.value, unit),
              formatDate(selected.date, 'fullShort'),
            ])}
          </Text>
          <Text variant="caption" color="muted">
            {points.length > 1
              ? t(`history.baseline.source.${selected.source}`)
              : t('history.baseline.firstPointHint')}
          </Text>
        </View>
        {points.length > 1 && (
          <StepButtons
            previous={{
              label: t('history.baseline.previous'),
              isDisabled: selectedIndex === 0,
              onPress: () => setChosenIndex(selectedIndex - 1),
            }}
            next={{
              label: t('history.baseline.next'),
              isDisabled: selectedIndex === lastIndex,
              onPress: () => setChosenIndex(selectedIndex + 1),
            }}
          />
        )}
      </View>
    </FeatureCard>
  );
}
