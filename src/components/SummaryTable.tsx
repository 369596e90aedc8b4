import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

import { Text } from '@/ui/Text';

export type SummaryRow = { key: string; label: string; value: string };

/** Labels with their values, for use on the surface of a sheet or a dialog. */
export function SummaryTable({ rows }: { rows: SummaryRow[] }): ReactNode {
  return (
    <View className="rounded-input bg-background px-3.5">
      {rows.map(({ key, label, value }, index) => (
        <View
          key={key}
          accessible
          className={cx(
            'flex-row flex-wrap items-baseline gap-x-3 py-2.5',
            index > 0 && 'border-t border-border',
          )}
        >
          <Text className="grow basis-32">{label}</Text>
          <Text variant="label" className="tabular-nums">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
