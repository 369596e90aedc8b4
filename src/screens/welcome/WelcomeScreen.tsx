import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MethodChart } from '@/components/MethodChart';
import { RestoreDialog } from '@/components/restore/RestoreDialog';
import { useRestore } from '@/components/restore/useRestore';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { FeatureCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { RestoreButton } from './RestoreButton';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const restore = useRestore();
  return (
    <Screen>
      <View className="grow justify-center gap-3">
        <FeatureCard className="gap-2">
          <View className="flex-row items-center gap-2">
            <Icon icon={Flame} color="accentText" size="large" />
            <Text variant="heading">{t('common.appName')}</Text>
          </View>
          <View aria-hidden>
            <MethodChart method="SURGE" size="large" />
          </View>
        </FeatureCard>
        <Text role="heading" variant="display" className="mt-1">
          {t('welcome.title')}
        </Text>
        <Text color="muted">{t('welcome.body')}</Text>
      </View>
      <View className="gap-1.5">
        <Button
          label={t('welcome.add')}
          icon={Plus}
          isDisabled={restore.isBusy}
          onPress={() => navigation.navigate('ActivityEditor', {})}
        />
        <RestoreButton restore={restore} />
        <Text variant="caption" color="muted" className="text-center">
          {t('welcome.privacy')}
        </Text>
      </View>
      <RestoreDialog restore={restore} />
    </Screen>
  );
}
