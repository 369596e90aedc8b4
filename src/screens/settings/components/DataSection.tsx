import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { deleteAllData } from '@/application/deleteAllData';
import { RestoreDialog } from '@/components/restore/RestoreDialog';
import { useRestore } from '@/components/restore/useRestore';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/SectionLabel';
import { Spinner } from '@/ui/Spinner';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useExport } from '../useExport';

export function DataSection(): ReactNode {
  const runtime = useRuntime();
  const dataExport = useExport();
  const restore = useRestore();
  const { runWrite, retryWrite } = useWrite();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const exportMessage = dataExport.step === 'writing' ? t('backup.export.busy') : null;
  useAnnouncement(exportMessage);

  return (
    <>
      <SectionLabel label={t('settings.dataSection')} />
      <WriteErrorBanner onRetry={retryWrite} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Share} />}
          title={t('backup.export.action')}
          subtitle={exportMessage ?? undefined}
          trailing={exportMessage === null ? undefined : <Spinner />}
          onPress={dataExport.startExport}
        />
        <ListRow
          leading={<IconTile icon={ArchiveRestore} />}
          title={t('backup.restore.action')}
          subtitle={restore.statusMessage ?? undefined}
          trailing={restore.isBusy ? <Spinner /> : undefined}
          onPress={restore.chooseFile}
        />
        <ListRow
          leading={<IconTile icon={Trash2} />}
          title={t('settings.deleteAll.action')}
          titleColor="danger"
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      <ChoiceDialog
        isOpen={dataExport.step === 'failed'}
        title={t('backup.export.failedTitle')}
        body={t('backup.export.failedBody')}
        choices={[{ label: t('common.retry'), onPress: dataExport.startExport }]}
        cancelLabel={t('common.cancel')}
        onClose={dataExport.dismissError}
      />
      <RestoreDialog restore={restore} />
      <ChoiceDialog
        isOpen={isConfirmingDeletion}
        title={t('settings.deleteAll.title')}
        body={t('settings.deleteAll.body')}
        choices={[
          {
            label: t('settings.deleteAll.confirm'),
            variant: 'danger',
            onPress: () => runWrite(() => deleteAllData(runtime)),
          },
        ]}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
