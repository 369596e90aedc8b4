import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_STYLES } from '@/components/DayTile';
import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

const STATUSES = ['done', 'endedEarly', 'planned', 'test', 'afterTest'] as const;

type LegendItemProps = { markClassName: string; label: string };

function LegendItem({ markClassName, label }: LegendItemProps): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className={markClassName} />
      <Text variant="caption" color="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because each day's label says the same. */
export function Legend({ hasDots }: { hasDots: boolean }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-card pt-2">
      {STATUSES.map(status => (
        <LegendItem
          key={status}
          markClassName={`size-3 rounded-sm ${DAY_STYLES[status].className}`}
          label={t(status === 'endedEarly' ? 'common.endedEarly' : `plan.legend.${status}`)}
        />
      ))}
      {hasDots && (
        <LegendItem markClassName="size-1 rounded-full bg-muted" label={t('plan.legend.dots')} />
      )}
    </View>
  );
}
