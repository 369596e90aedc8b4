import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Restore } from '@/components/restore/useRestore';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';

export function RestoreButton({ restore }: { restore: Restore }): ReactNode {
  if (restore.isBusy) {
    return (
      <View className="min-h-12 flex-row items-center justify-center gap-2">
        <Spinner />
        <Text variant="label" className="shrink">
          {restore.statusMessage}
        </Text>
      </View>
    );
  }
  return (
    <Button
      label={t('backup.restore.action')}
      variant="ghost"
      size="compact"
      onPress={restore.chooseFile}
    />
  );
}
