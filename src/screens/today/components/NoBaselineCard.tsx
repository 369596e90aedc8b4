import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MethodChart } from '@/components/MethodChart';
import { SetBaselineButton } from '@/components/SetBaselineButton';
import type { Activity } from '@/domain/activity';
import { t } from '@/i18n/translate';
import { FeatureCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { ActivityHeading } from './ActivityHeading';

export function NoBaselineCard({ activity }: { activity: Activity }): ReactNode {
  return (
    <FeatureCard className="gap-4">
      <ActivityHeading activity={activity} overline={t(`common.method.${activity.method}`)} />
      <View className="opacity-30">
        <MethodChart method={activity.method} size="small" />
      </View>
      <Text color="muted">{t('common.noBaseline.body')}</Text>
      <SetBaselineButton activityId={activity.id} />
    </FeatureCard>
  );
}
