import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';

export function PlanScreen(): ReactNode {
  return (
    <Screen hasTabBar>
      <ScreenTitle title={t('common.tabs.plan')} />
    </Screen>
  );
}
