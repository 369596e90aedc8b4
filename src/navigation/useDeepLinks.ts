import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseTodayUrl } from '@/application/deepLinks';
import { logDeviceError } from '@/application/runtime';
import { findActiveSession } from '@/data/activeSession';
import { useRuntime } from '@/hooks/useRuntime';
import { useSelectActivity } from '@/hooks/useSelection';

import type { RootStackParamList } from './routes';

/** Opens Today for a link from a widget or a reminder. A running session stays in front. */
export function useDeepLinks(navigation: NavigationContainerRef<RootStackParamList>): void {
  const { database, links } = useRuntime();
  const selectActivity = useSelectActivity();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const link = url === null ? null : parseTodayUrl(url);
      if (!link) return;
      if (link.activityId !== null) selectActivity(link.activityId);
      if (!navigation.isReady() || findActiveSession(database)) return;
      navigation.navigate('Home', { screen: 'Today' }, { pop: true });
    }

    links.getInitialUrl().then(openUrl, logDeviceError);
    return links.subscribe(openUrl);
  }, [database, links, navigation, selectActivity]);
}
