import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

export function BaselineHeading({ value }: { value: string }): ReactNode {
  return (
    <View accessible role="heading">
      <Text variant="overline" color="muted">
        {t('history.baseline.title')}
      </Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}
