import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flame from 'lucide-react-native/icons/flame';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { t } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const TABS = [
  { name: 'Today', icon: Flame, labelKey: 'common.tabs.today' },
  { name: 'Plan', icon: CalendarDays, labelKey: 'common.tabs.plan' },
  { name: 'History', icon: ChartNoAxesColumn, labelKey: 'common.tabs.history' },
  { name: 'Settings', icon: Settings2, labelKey: 'common.tabs.settings' },
] as const;

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accentText' : 'muted';
        return (
          <Pressable
            key={name}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pt-2.5 pb-2 active:opacity-60"
          >
            <Icon icon={icon} color={color} size="large" />
            <Text variant={isSelected ? 'figureSmall' : 'figureSmallLight'} color={color}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
