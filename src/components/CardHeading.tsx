import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';

type CardHeadingProps = { overline: string; title: string; badgeLabel?: string | null };

/** The top of a card. The badge moves below the title when they do not fit side by side. */
export function CardHeading({ overline, title, badgeLabel }: CardHeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View accessible role="heading" className="shrink">
        <Text variant="overline" color="muted">
          {overline}
        </Text>
        <Text variant="title">{title}</Text>
      </View>
      {badgeLabel ? <Badge label={badgeLabel} /> : null}
    </View>
  );
}
