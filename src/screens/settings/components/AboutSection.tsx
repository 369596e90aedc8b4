import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { t } from '@/i18n/translate';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/SectionLabel';
import { Text } from '@/ui/Text';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useRuntime();
  return (
    <>
      <SectionLabel label={t('settings.aboutSection')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Flame} />}
          title={t('settings.version')}
          value={appVersion}
        />
        <ListRow
          leading={<IconTile icon={ScrollText} />}
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
      <Text variant="caption" color="muted" className="py-2 text-center">
        {t('settings.privacy')}
      </Text>
    </>
  );
}
