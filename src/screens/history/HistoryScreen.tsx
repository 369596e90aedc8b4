import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityPicker } from '@/components/ActivityPicker';
import { useSelectActivity, useSelectedPlan } from '@/hooks/useSelection';
import { t } from '@/i18n/translate';
import { ScreenFrame } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { SessionList } from './sessions/SessionList';
import { StatisticsView } from './statistics/StatisticsView';
import { useFocusedReadModel } from './useFocusedReadModel';

const VIEWS = ['sessions', 'statistics'] as const;

export function HistoryScreen(): ReactNode {
  const readModel = useFocusedReadModel();
  const activity = useSelectedPlan()?.activity;
  const selectActivity = useSelectActivity();
  const [view, setView] = useState<(typeof VIEWS)[number]>('sessions');
  if (!activity) return null;

  const Content = view === 'sessions' ? SessionList : StatisticsView;
  return (
    <ScreenFrame hasTabBar>
      <View className="gap-3 px-screen py-2">
        <ScreenTitle title={t('common.tabs.history')} />
        <ActivityPicker selectedId={activity.id} onSelect={selectActivity} />
        <SegmentedControl
          label={t('history.views.label')}
          options={VIEWS.map(value => ({ value, label: t(`history.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <Content key={activity.id} activity={activity} readModel={readModel} />
    </ScreenFrame>
  );
}
