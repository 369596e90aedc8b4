import { useState } from 'react';

import { writeBackupFile } from '@/application/backup';
import { useRuntime } from '@/hooks/useRuntime';
import { waitForPaint } from '@/hooks/waitForPaint';

type ExportStep = 'idle' | 'writing' | 'failed';

type Export = { step: ExportStep; startExport: () => void; dismissError: () => void };

/** Writes the export and hands it to the share sheet. */
export function useExport(): Export {
  const runtime = useRuntime();
  const [step, setStep] = useState<ExportStep>('idle');

  async function startExport(): Promise<void> {
    if (step === 'writing') return;
    setStep('writing');
    await waitForPaint();
    try {
      const uri = await writeBackupFile(runtime);
      setStep('idle');
      await runtime.sharing.shareFile(uri, 'application/json');
    } catch (error) {
      console.warn('Exporting failed:', error);
      setStep('failed');
    }
  }

  return { step, startExport: () => void startExport(), dismissError: () => setStep('idle') };
}
