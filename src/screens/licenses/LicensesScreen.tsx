import { useState, type ReactNode } from 'react';

import { BackButton } from '@/components/BackButton';
import { t } from '@/i18n/translate';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';
import { SectionLabel } from '@/ui/SectionLabel';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { NoticeDetail, type Notice } from './components/NoticeDetail';
import { NoticeList } from './components/NoticeList';
import notices from './notices.json';

export function LicensesScreen(): ReactNode {
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  const closeSheet = (): void => setOpenNotice(null);

  return (
    <Screen
      header={<NavigationBar title={t('settings.licenses.title')} leading={<BackButton />} />}
    >
      <Text color="muted">{t('settings.licenses.introduction')}</Text>
      <SectionLabel label={t('settings.licenses.assetSection')} />
      <NoticeList notices={notices.assets} onOpen={setOpenNotice} />
      <SectionLabel label={t('settings.licenses.softwareSection')} />
      <NoticeList notices={notices.packages} onOpen={setOpenNotice} />
      <Sheet label={openNotice?.names[0] ?? ''} onClose={closeSheet}>
        {openNotice && <NoticeDetail notice={openNotice} onClose={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
