import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { deleteSession } from '@/application/deleteSession';
import { BackButton } from '@/components/BackButton';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import type { Session } from '@/domain/session/session';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';

type RecordHeaderProps = { activityName: string; session: Session };

/** The navigation bar, whose trailing button deletes the session after a confirmation. */
export function RecordHeader({ activityName, session }: RecordHeaderProps): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { runWrite, retryWrite } = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDelete(): void {
    runWrite(() => {
      deleteSession(runtime, session);
      navigation.goBack();
    });
  }

  return (
    <>
      <NavigationBar
        title={activityName}
        subtitle={formatDate(session.date, 'mediumWithYear')}
        leading={<BackButton />}
        trailing={
          <IconButton
            icon={Trash2}
            label={t('history.detail.delete')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <WriteErrorBanner onRetry={retryWrite} />
      <ChoiceDialog
        isOpen={isConfirming}
        title={t('history.detail.deleteDialog.title')}
        body={t('history.detail.deleteDialog.body')}
        choices={[
          {
            label: t('history.detail.deleteDialog.confirm'),
            variant: 'danger',
            onPress: handleDelete,
          },
        ]}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
