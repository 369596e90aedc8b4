import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from './application/runtime';
import { RuntimeContext } from './hooks/useRuntime';
import { SelectionContext } from './hooks/useSelection';
import { useSystemReducedMotion } from './hooks/useSystemReducedMotion';
import { createSelectionStore } from './stores/selectionStore';
import { DialogHost } from './ui/DialogHost';
import { ReducedMotionContext } from './ui/motion';

type AppProvidersProps = { runtime: Runtime; children: ReactNode };

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const [selectionStore] = useState(() => createSelectionStore(runtime.readModelStore.getState()));
  const hasMotionOverride = useStore(
    runtime.readModelStore,
    ({ preferences }) => preferences.reduceMotionOverride,
  );
  const isMotionReduced = useSystemReducedMotion() || hasMotionOverride;

  return (
    <RuntimeContext value={runtime}>
      <SelectionContext value={selectionStore}>
        <ReducedMotionContext value={isMotionReduced}>
          <HeroUINativeProviderRaw
            config={{
              animation: isMotionReduced ? 'disable-all' : undefined,
              devInfo: { stylingPrinciples: false },
            }}
          >
            <DialogHost>{children}</DialogHost>
          </HeroUINativeProviderRaw>
        </ReducedMotionContext>
      </SelectionContext>
    </RuntimeContext>
  );
}
