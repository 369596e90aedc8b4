import type { ProximitySource } from '@/services/proximitySource';

import { proximityModule } from '../../modules/proximity';

export function createProximitySource(): ProximitySource {
  return {
    isAvailable: () => proximityModule.isAvailable(),
    subscribe: listener => {
      const subscription = proximityModule.addListener('onReading', listener);
      return () => subscription.remove();
    },
  };
}
