import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/feedback';

export function createKeepAwake(): KeepAwake {
  let activationCount = 0;
  return {
    activate: () => {
      // The screen stays on until every tag is deactivated, so activations can overlap.
      const tag = `activation-${activationCount++}`;
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },
  };
}
