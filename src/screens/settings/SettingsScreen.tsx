import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';

import { AboutSection } from './components/AboutSection';
import { DataSection } from './components/DataSection';
import { SessionSection } from './components/SessionSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen hasTabBar>
      <ScreenTitle title={t('common.tabs.settings')} />
      <SessionSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
