import type { ReactNode, Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { cx } from 'tailwind-variants';

import { SURFACE_CLASS_NAME } from './Card';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** When set, the chip is a radio button in this state. */
  isSelected?: boolean;
  /** Reports the chip's horizontal offset in its row. */
  onOffsetChange?: (offset: number) => void;
};

export function Chip({ label, onPress, isSelected, onOffsetChange }: ChipProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={event => onOffsetChange?.(event.nativeEvent.layout.x)}
      className={cx(
        'min-h-touch max-w-60 justify-center rounded-full px-4 active:opacity-70',
        isSelected ? 'border border-foreground bg-foreground' : SURFACE_CLASS_NAME,
      )}
    >
      <Text variant="label" color={isSelected ? 'background' : 'foreground'} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

type ChipRowProps = { children: ReactNode; radioGroupLabel?: string; ref?: Ref<ScrollView> };

/** Scrolls horizontally across the screen's margins. */
export function ChipRow({ children, radioGroupLabel, ref }: ChipRowProps): ReactNode {
  return (
    <View className="-mx-screen">
      <ScrollView
        ref={ref}
        horizontal
        role={radioGroupLabel === undefined ? undefined : 'radiogroup'}
        aria-label={radioGroupLabel}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-screen"
      >
        {children}
      </ScrollView>
    </View>
  );
}
