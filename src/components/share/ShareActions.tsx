import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/translate';
import { Button, BUTTON_IN_ROW, ButtonRow } from '@/ui/Button';

import { OutcomeBanner } from './OutcomeBanner';
import { ShareCard, type ShareCardProps } from './ShareCard';
import { useCardSharing } from './useCardSharing';

/** "Share card" and "Save to photos". A message appears above them, where it is sure to be in view. */
export function ShareActions({ activity, record }: ShareCardProps): ReactNode {
  const { cardRef, outcome, isBusy, runAction } = useCardSharing();
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    className: BUTTON_IN_ROW,
    isDisabled: isBusy,
  } as const;

  return (
    <View className="gap-2">
      {outcome && <OutcomeBanner outcome={outcome} />}
      <ButtonRow>
        <Button
          {...buttonProps}
          icon={Share}
          label={t('share.shareCard')}
          onPress={() => runAction('share')}
        />
        <Button
          {...buttonProps}
          icon={Download}
          label={t('share.saveToPhotos')}
          onPress={() => runAction('save')}
        />
      </ButtonRow>
      <ShareCard ref={cardRef} activity={activity} record={record} />
    </View>
  );
}
