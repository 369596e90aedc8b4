import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScopedTheme, useUniwind } from 'uniwind';

import { palettes, sheetRadius } from './tokens';
import { useBlurHandler } from './useBlurHandler';

type SheetProps = {
  /** The sheet is open while it has children. */
  children: ReactNode;
  /** The name that a screen reader gives the sheet. */
  label: string;
  /** Called when the sheet has been dismissed; the parent must then stop passing children. */
  onClose: () => void;
};

/**
 * The system's bottom sheet, sized to its content. Keep it mounted and pass null to close it:
 * iOS does not dismiss a sheet whose component unmounts.
 */
export function Sheet({ children, label, onClose }: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetRef>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  // The sheet's content is mounted outside this subtree, so the theme is passed along.
  const { theme } = useUniwind();
  const isOpen = Boolean(children);
  useBlurHandler(() => isOpen && onClose());

  // The last content stays on screen during the closing animation.
  const [content, setContent] = useState(children);
  if (isOpen && content !== children) setContent(children);

  useEffect(() => {
    if (!isOpen) void sheetRef.current?.dismiss().then(() => setContent(null));
  }, [isOpen]);

  if (!content) return null;
  return (
    <BottomSheet
      ref={sheetRef}
      detents={['auto']}
      initialDetentIndex={0}
      scrollableRef={scrollViewRef}
      cornerRadius={sheetRadius}
      backgroundColor={palettes[theme].surface}
      accessibilityOptions={{ paneTitle: label }}
      onDidDismiss={() => {
        setContent(null);
        onClose();
      }}
    >
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-screen pt-8 pb-5"
      >
        <ScopedTheme theme={theme}>{content}</ScopedTheme>
      </ScrollView>
    </BottomSheet>
  );
}
