import { useNavigation } from '@react-navigation/native';

import { startSession, type SessionRequest } from '@/application/sessionLifecycle';

import { useRuntime } from './useRuntime';

/** The returned function stores an active session and opens the runner. Call it inside `runWrite`. */
export function useStartSession(): (activityId: string, request: SessionRequest) => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  return (activityId, request) => {
    startSession(runtime, activityId, request);
    navigation.navigate('Session');
  };
}
