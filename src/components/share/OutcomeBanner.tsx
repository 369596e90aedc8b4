import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { t } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';

import type { CardOutcome } from './useCardSharing';

export function OutcomeBanner({ outcome }: { outcome: CardOutcome }): ReactNode {
  const { links } = useRuntime();
  switch (outcome.type) {
    case 'shared':
      // The share sheet does not report whether the user sent the card or canceled.
      return null;
    case 'saved':
      return <Banner icon={Check} title={t('share.saved')} />;
    case 'denied':
      return (
        <Banner
          icon={ImageOff}
          title={t('share.denied')}
          actions={[{ label: t('common.openSettings'), onPress: links.openAppSettings }]}
        />
      );
    case 'failed':
      return (
        <Banner
          isError
          icon={CircleAlert}
          title={t(`share.failed.${outcome.step}`)}
          body={t('share.failed.body')}
        />
      );
  }
}
