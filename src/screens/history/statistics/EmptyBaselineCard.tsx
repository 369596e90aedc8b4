import type { ReactNode } from 'react';

import { CardHeading } from '@/components/CardHeading';
import { SetBaselineButton } from '@/components/SetBaselineButton';
import { t } from '@/i18n/translate';
import { FeatureCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function EmptyBaselineCard({ activityId }: { activityId: string }): ReactNode {
  return (
    <FeatureCard className="gap-3">
      <CardHeading
        overline={t('history.baseline.title')}
        title={t('history.baseline.emptyTitle')}
      />
      <Text color="muted">{t('history.baseline.emptyBody')}</Text>
      <SetBaselineButton activityId={activityId} />
    </FeatureCard>
  );
}
