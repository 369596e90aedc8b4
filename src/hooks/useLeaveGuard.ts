import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded`, the back button, the back gesture and Android's back key call `onBlocked`
 * instead of leaving the screen. The returned function leaves it through `action`.
 */
export function useLeaveGuard(
  isGuarded: boolean,
  onBlocked: (action: NavigationAction) => void,
): (action: NavigationAction) => void {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else onBlocked(data.action);
  });

  return action => {
    isLeavingRef.current = true;
    navigation.dispatch(action);
  };
}
