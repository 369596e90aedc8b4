import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when the screen loses focus, for example to a deep link. */
export function useBlurHandler(onBlur: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
}
