import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

type LeaveGuard = {
  /** True while a blocked attempt to leave waits for the user's answer. */
  isAsking: boolean;
  dismissQuestion: () => void;
  /** Leaves the screen without asking, through `action` or else through the blocked attempt. */
  leave: (action?: NavigationAction) => void;
};

/** While `isGuarded`, blocks the back button, the back gesture and Android's back key. */
export function useLeaveGuard(isGuarded: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    dismissQuestion: () => setBlockedAction(null),
    leave: action => {
      const leaveAction = action ?? blockedAction;
      isLeavingRef.current = true;
      if (leaveAction) navigation.dispatch(leaveAction);
    },
  };
}
