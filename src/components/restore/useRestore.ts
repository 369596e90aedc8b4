import { useState } from 'react';

import { readBackupFile, restoreBackup } from '@/application/backup';
import { BackupError, type BackupProblem } from '@/data/backup/BackupError';
import type { Backup } from '@/data/backup/format';
import { useRuntime } from '@/hooks/useRuntime';
import { waitForPaint } from '@/hooks/waitForPaint';
import { t } from '@/i18n/translate';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { describeCounts } from './describeCounts';

type RestoreState =
  | { step: 'idle' | 'picking' | 'reading' | 'restoring' }
  | { step: 'rejected'; problem: BackupProblem }
  | { step: 'confirming' | 'failed'; backup: Backup }
  | { step: 'restored'; summary: string };

export type Restore = {
  state: RestoreState;
  isBusy: boolean;
  /** Describes the work in progress, or the finished restore. */
  statusMessage: string | null;
  chooseFile: () => void;
  confirmRestore: (backup: Backup) => void;
  dismissDialog: () => void;
};

function getStatusMessage(state: RestoreState): string | null {
  switch (state.step) {
    case 'reading':
    case 'restoring':
      return t(`backup.restore.${state.step}`);
    case 'restored':
      return state.summary;
    default:
      return null;
  }
}

/** The steps from picking a file to restoring it. Pass the result to `RestoreDialog`. */
export function useRestore(): Restore {
  const runtime = useRuntime();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const isBusy = state.step === 'reading' || state.step === 'restoring';
  const statusMessage = getStatusMessage(state);
  useAnnouncement(statusMessage);

  async function chooseFile(): Promise<void> {
    if (isBusy || state.step === 'picking') return;
    setState({ step: 'picking' });
    try {
      const file = await runtime.files.pickFile();
      if (file === null) return setState({ step: 'idle' });
      setState({ step: 'reading' });
      await waitForPaint();
      setState({ step: 'confirming', backup: await readBackupFile(file) });
    } catch (error) {
      if (error instanceof BackupError) {
        return setState({ step: 'rejected', problem: error.problem });
      }
      console.warn('Reading the picked file failed:', error);
      setState({ step: 'rejected', problem: { cause: 'unreadable' } });
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    setState({ step: 'restoring' });
    await waitForPaint();
    try {
      restoreBackup(runtime, backup);
      setState({ step: 'restored', summary: t('backup.restore.restored', describeCounts(backup)) });
    } catch (error) {
      console.warn('Restoring the backup failed:', error);
      setState({ step: 'failed', backup });
    }
  }

  return {
    state,
    isBusy,
    statusMessage,
    chooseFile: () => void chooseFile(),
    confirmRestore: backup => void confirmRestore(backup),
    dismissDialog: () => setState({ step: 'idle' }),
  };
}
