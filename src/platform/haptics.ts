import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticName, Haptics } from '@/services/feedback';

const HAPTIC_EFFECTS: Record<HapticName, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createHaptics(): Haptics {
  return { trigger: name => void HAPTIC_EFFECTS[name]().catch(console.warn) };
}
