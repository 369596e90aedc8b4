import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { deleteSession } from '@/application/deleteSession';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import type { Session } from '@/domain/session/session';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { ChoiceDialog } from '@/ui/ChoiceDialog';

type DeleteSessionButtonProps = { session: Session; onDeleted: () => void };

export function DeleteSessionButton({ session, onDeleted }: DeleteSessionButtonProps): ReactNode {
  const runtime = useRuntime();
  const { runWrite, retryWrite } = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDelete(): void {
    runWrite(() => {
      deleteSession(runtime, session);
      onDeleted();
    });
  }

  return (
    <>
      <WriteErrorBanner onRetry={retryWrite} />
      <Button
        label={t('history.detail.delete')}
        icon={Trash2}
        variant="dangerGhost"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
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
