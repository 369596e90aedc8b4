import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { updatePreferences } from '@/application/preferences';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { PhonePlacementPicture } from './PhonePlacementPicture';

export function HandsFreeGuide(): ReactNode {
  const runtime = useRuntime();
  const { runWrite, retryWrite } = useWrite();
  const closeGuide = (handsFree: boolean): void =>
    runWrite(() => updatePreferences(runtime, { handsFree, hasSeenHandsFreeGuide: true }));

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        className="flex-1"
        contentContainerClassName="grow justify-center gap-3 px-screen py-3"
      >
        <PhonePlacementPicture />
        <Text role="heading" variant="display">
          {t('runner.handsFree.guideTitle')}
        </Text>
        <Text>{t('runner.handsFree.guideBody')}</Text>
        <Text variant="caption" color="muted">
          {t('runner.handsFree.guidePrivacy')}
        </Text>
      </ScrollView>
      <View className="gap-2.5 px-screen pt-2 pb-3">
        <WriteErrorBanner onRetry={retryWrite} />
        <Button
          label={t('runner.handsFree.guideDecline')}
          variant="ghost"
          size="compact"
          onPress={() => closeGuide(false)}
        />
        <Button label={t('runner.handsFree.guideConfirm')} onPress={() => closeGuide(true)} />
      </View>
    </>
  );
}
