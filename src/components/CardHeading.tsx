import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';

type CardHeadingProps = {
  overline: string;
  title: string;
  badgeLabel?: string | null;
  /** For a heading in a row with a button: it fills the row, and the badge follows the title. */
  isInRow?: boolean;
};

/** The top of a card or a sheet. The badge moves below the title when they do not fit side by side. */
export function CardHeading({
  overline,
  title,
  badgeLabel,
  isInRow = false,
}: CardHeadingProps): ReactNode {
  const overlineText = (
    <Text variant="overline" color="muted">
      {overline}
    </Text>
  );
  const badge = badgeLabel ? <Badge label={badgeLabel} /> : null;

  if (isInRow) {
    return (
      <View className="flex-1 gap-0.5">
        {overlineText}
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text role="heading" variant="title" className="shrink">
            {title}
          </Text>
          {badge}
        </View>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View accessible role="heading" className="shrink">
        {overlineText}
        <Text variant="title">{title}</Text>
      </View>
      {badge}
    </View>
  );
}
