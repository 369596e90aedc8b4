import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';

import { useSession } from '../sessionContext';

type QuitDialogProps = { isOpen: boolean; onQuit: () => void; onClose: () => void };

export function QuitDialog({ isOpen, onQuit, onClose }: QuitDialogProps): ReactNode {
  const count = useSession(({ state }) => state.results.length);
  return (
    <ChoiceDialog
      isOpen={isOpen}
      title={t('runner.quitDialog.title')}
      body={count === 0 ? t('runner.quitDialog.emptyBody') : t('runner.quitDialog.body', { count })}
      choices={[{ label: t('runner.quitDialog.confirm'), variant: 'danger', onPress: onQuit }]}
      cancelLabel={t('runner.quitDialog.cancel')}
      onClose={onClose}
    />
  );
}
