import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { Plan } from '@/domain/plan/plan';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function NoPlanState({ plan }: { plan: Plan | undefined }): ReactNode {
  const navigation = useNavigation();
  if (!plan) return null;
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('plan.noBaseline.title')}
      body={t('today.noBaseline.body')}
      action={
        <Button
          label={t('today.noBaseline.action')}
          onPress={() => navigation.navigate('BaselineSetup', { activityId: plan.activity.id })}
        />
      }
    />
  );
}
