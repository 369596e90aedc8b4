import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/CardHeading';
import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';

import { usePlanActions, type SheetRequest } from '../planActions';

type SheetHeadingProps = {
  overline: string;
  title: string;
  badgeLabel?: string;
  /** The content to return to. Without it, the heading's button closes the sheet. */
  backRequest?: SheetRequest;
};

export function SheetHeading({
  overline,
  title,
  badgeLabel,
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
      <CardHeading overline={overline} title={title} badgeLabel={badgeLabel} isInRow />
      {!backRequest && <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />}
    </View>
  );
}
