import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenProps = {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set on tab screens, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
};

/** The background and the safe area, for a screen that brings its own list. */
export function ScreenFrame({
  children,
  hasTabBar = false,
}: Pick<ScreenProps, 'children' | 'hasTabBar'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
    >
      {children}
    </View>
  );
}

export function Screen({ children, header, footer, hasTabBar }: ScreenProps): ReactNode {
  return (
    <ScreenFrame hasTabBar={hasTabBar}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header && <View className="gap-3 px-screen pt-2 pb-1">{header}</View>}
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow gap-3 px-screen pt-2 pb-3"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={hasTabBar ?? false}
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-2.5 px-screen pt-2 pb-3">{footer}</View>}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
