import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';

export function SetBaselineButton({ activityId }: { activityId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.noBaseline.action')}
      onPress={() => navigation.navigate('BaselineSetup', { activityId })}
    />
  );
}
