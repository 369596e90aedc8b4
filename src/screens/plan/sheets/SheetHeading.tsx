import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { usePlanActions, type SheetRequest } from '../planActions';

type SheetHeadingProps = {
  overline: string;
  title: string;
  badge?: string;
  /** The content to return to. Without it, the heading's button closes the sheet. */
  backRequest?: SheetRequest;
};

export function SheetHeading({
  overline,
  title,
  badge,
  backRequest,
}: SheetHeadingProps): ReactNode {
  const { openSheet, closeSheet } = usePlanActions();
  return (
    <View className="flex-row items-start gap-3">
      {backRequest && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => openSheet(backRequest)}
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="muted">
          {overline}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text role="heading" variant="title" className="shrink">
            {title}
          </Text>
          {badge !== undefined && <Badge label={badge} />}
        </View>
      </View>
      {!backRequest && <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />}
    </View>
  );
}
