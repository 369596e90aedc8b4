import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { findActiveSession } from '@/data/activeSession';
import { useDateRefresh } from '@/hooks/useDateRefresh';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { ActivityEditorScreen } from '@/screens/activityEditor/ActivityEditorScreen';
import { BaselineSetupScreen } from '@/screens/baselineSetup/BaselineSetupScreen';
import { LicensesScreen } from '@/screens/licenses/LicensesScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetailScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useIsMotionReduced } from '@/ui/motion';
import { usePalette } from '@/ui/usePalette';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

const RESUMED_SESSION_STATE = { routes: [{ name: 'Home' }, { name: 'Session' }] };

function Home(): ReactNode {
  const { plans } = useReadModel();
  useDateRefresh();
  useDeviceSync();
  return plans.length > 0 ? <TabNavigator /> : <WelcomeScreen />;
}

export function RootNavigator(): ReactNode {
  const { database } = useRuntime();
  const { background } = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [initialState] = useState(() =>
    findActiveSession(database) ? RESUMED_SESSION_STATE : undefined,
  );
  useDeepLinks(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
        <Stack.Screen name="BaselineSetup" component={BaselineSetupScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        {/* On iOS 26 the back swipe covers the whole screen by default, where it would compete with the pad and the dial. */}
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
