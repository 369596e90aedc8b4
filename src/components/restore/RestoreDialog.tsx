import type { ComponentProps, ReactNode } from 'react';

import type { Backup } from '@/data/backup/format';
import { toLocalDate } from '@/domain/localDate';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';
import { Text } from '@/ui/Text';

import { BackupContents } from './BackupContents';
import { describeCounts } from './describeCounts';
import { describeProblem } from './describeProblem';
import type { Restore } from './useRestore';

type DialogContent = Pick<
  ComponentProps<typeof ChoiceDialog>,
  'title' | 'body' | 'children' | 'choices'
>;

const CLOSED_CONTENT: DialogContent = { title: '', body: '', choices: [] };

function buildConfirmation(backup: Backup, hasData: boolean, onPress: () => void): DialogContent {
  const date = formatDate(toLocalDate(backup.exportedAt), 'full');
  return {
    title: t('backup.restore.title'),
    body: t('backup.restore.body', { date, ...describeCounts(backup) }),
    children: (
      <>
        <BackupContents backup={backup} />
        {hasData && (
          <Text variant="captionStrong" color="danger" className="mb-3">
            {t('backup.restore.warning')}
          </Text>
        )}
      </>
    ),
    choices: [
      hasData
        ? { label: t('backup.restore.confirmReplace'), variant: 'danger', onPress }
        : { label: t('backup.restore.confirm'), onPress },
    ],
  };
}

function buildContent(
  { state, chooseFile, confirmRestore }: Restore,
  hasData: boolean,
): DialogContent {
  switch (state.step) {
    case 'confirming':
      return buildConfirmation(state.backup, hasData, () => confirmRestore(state.backup));
    case 'rejected': {
      const { title, reason } = describeProblem(state.problem);
      return {
        title,
        body: t('backup.restore.rejectedBody', { reason }),
        choices: [{ label: t('backup.restore.chooseAnother'), onPress: chooseFile }],
      };
    }
    case 'failed':
      return {
        title: t('backup.restore.failedTitle'),
        body: t('backup.restore.failedBody'),
        choices: [{ label: t('common.retry'), onPress: () => confirmRestore(state.backup) }],
      };
    default:
      return CLOSED_CONTENT;
  }
}

/** Asks before a restore, or explains why one did not happen. */
export function RestoreDialog({ restore }: { restore: Restore }): ReactNode {
  const { plans } = useReadModel();
  const content = buildContent(restore, plans.length > 0);
  return (
    <ChoiceDialog
      {...content}
      isOpen={content !== CLOSED_CONTENT}
      cancelLabel={t('common.cancel')}
      onClose={restore.dismissDialog}
    />
  );
}
