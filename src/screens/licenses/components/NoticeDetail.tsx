import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import notices from '../notices.json';

export type Notice = (typeof notices.packages)[number];

type NoticeDetailProps = { notice: Notice; onClose: () => void };

export function NoticeDetail({ notice, onClose }: NoticeDetailProps): ReactNode {
  const [title, ...otherNames] = notice.names;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {otherNames.length > 0 && (
        <Text variant="caption" color="muted">
          {t('settings.licenses.otherPackages', { names: otherNames.join(', ') })}
        </Text>
      )}
      {notice.copyright !== '' && <Text variant="captionStrong">{notice.copyright}</Text>}
      <Text variant="caption">{notices.terms[notice.termsIndex]}</Text>
    </>
  );
}
