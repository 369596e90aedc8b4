import { PortalHost } from 'heroui-native/portal';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DialogCountContext = createContext<((update: (count: number) => number) => void) | null>(
  null,
);

/** Hides the rest of the app from screen readers while `isOpen`. */
export function useModalAccessibility(isOpen: boolean): void {
  const setOpenCount = use(DialogCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount?.(count => count + 1);
    return () => setOpenCount?.(count => count - 1);
  }, [isOpen, setOpenCount]);
}

/**
 * Renders dialogs above `children`. HeroUI's own modal flag cannot be used: with the sheet library
 * installed, it marks an empty view as modal, and VoiceOver then reaches nothing.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <DialogCountContext value={setOpenCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      <PortalHost />
    </DialogCountContext>
  );
}
