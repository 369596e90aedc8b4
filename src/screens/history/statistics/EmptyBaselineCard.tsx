import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardHeading } from '@/components/CardHeading';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { FeatureCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function EmptyBaselineCard({ activityId }: { activityId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <FeatureCard className="gap-3">
      <CardHeading
        overline={t('history.baseline.title')}
        title={t('history.baseline.emptyTitle')}
      />
      <Text color="muted">{t('history.baseline.emptyBody')}</Text>
      <Button
        label={t('today.noBaseline.action')}
        onPress={() => navigation.navigate('BaselineSetup', { activityId })}
      />
    </FeatureCard>
  );
}
