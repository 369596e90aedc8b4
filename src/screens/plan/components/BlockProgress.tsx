import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countDaysBetween } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';
import { getTestDate } from '@/domain/plan/projection';
import { useReadModel } from '@/hooks/useReadModel';
import { t } from '@/i18n/translate';
import { getSegmentStatus, ProgressSegments } from '@/ui/ProgressSegments';
import { Text } from '@/ui/Text';

export function BlockProgress({ plan }: { plan: Plan }): ReactNode {
  const { today } = useReadModel();
  const { blockNumber, blockLength, currentIndex } = plan.settings;
  const counts = { number: blockNumber, doneCount: currentIndex, blockLength };
  const dayCount = countDaysBetween(today, getTestDate(plan, today) ?? today);
  const segments = Array.from({ length: blockLength }, (_, index) =>
    getSegmentStatus(index, currentIndex),
  );

  return (
    <View className="gap-2 px-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="overline" color="muted">
          {t('plan.block.progress', counts)}
        </Text>
        <Text variant="overline" color="accentText">
          {dayCount === 0 ? t('common.testToday') : t('plan.block.testIn', { count: dayCount })}
        </Text>
      </View>
      <ProgressSegments
        label={t('plan.block.spokenProgress', counts)}
        segments={[...segments, 'test']}
      />
    </View>
  );
}
