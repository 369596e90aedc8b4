import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { SetBaselineButton } from '@/components/SetBaselineButton';
import type { Plan } from '@/domain/plan/plan';
import { t } from '@/i18n/translate';
import { EmptyState } from '@/ui/EmptyState';

export function NoPlanState({ plan }: { plan: Plan | undefined }): ReactNode {
  if (!plan) return null;
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('plan.noBaseline.title')}
      body={t('common.noBaseline.body')}
      action={<SetBaselineButton activityId={plan.activity.id} />}
    />
  );
}
