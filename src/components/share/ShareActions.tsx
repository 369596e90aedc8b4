import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/translate';
import { ButtonRow, RowButton } from '@/ui/Button';

import { OutcomeBanner } from './OutcomeBanner';
import { ShareCard, type ShareCardProps } from './ShareCard';
import { useCardSharing } from './useCardSharing';

/** "Share card" and "Save to photos". A message appears above them, where it is sure to be in view. */
export function ShareActions({ activity, record }: ShareCardProps): ReactNode {
  const { cardRef, outcome, isBusy, startCardExport } = useCardSharing();

  return (
    <View className="gap-2">
      {outcome && <OutcomeBanner outcome={outcome} />}
      <ButtonRow>
        <RowButton
          icon={Share}
          label={t('share.shareCard')}
          isDisabled={isBusy}
          onPress={() => startCardExport('share')}
        />
        <RowButton
          icon={Download}
          label={t('share.saveToPhotos')}
          isDisabled={isBusy}
          onPress={() => startCardExport('save')}
        />
      </ButtonRow>
      <ShareCard ref={cardRef} activity={activity} record={record} />
    </View>
  );
}
