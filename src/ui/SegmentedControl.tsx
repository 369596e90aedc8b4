import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants';

import { Text } from './Text';

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cx('flex-row rounded-full bg-inset p-0.75', isDisabled && 'opacity-60')}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={cx(
              'min-h-touch flex-1 items-center justify-center rounded-full active:opacity-70',
              isSelected && 'bg-surface shadow-raised dark:bg-background',
            )}
          >
            <Text
              variant="label"
              color={isSelected ? 'foreground' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
