import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { deleteActivity } from '@/application/activities';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import type { Activity } from '@/domain/activity';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { formatAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { ChoiceDialog } from '@/ui/ChoiceDialog';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

type ActivityActionsProps = {
  activity: Activity;
  onSetBaseline: () => void;
  onDeleted: () => void;
};

export function ActivityActions({
  activity,
  onSetBaseline,
  onDeleted,
}: ActivityActionsProps): ReactNode {
  const runtime = useRuntime();
  const { runWrite, retryWrite } = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { baseline, unit } = activity;

  function handleDelete(): void {
    runWrite(() => {
      deleteActivity(runtime, activity.id);
      onDeleted();
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Target} />}
          title={t('activity.newBaseline')}
          subtitle={
            baseline === null
              ? undefined
              : t('activity.currentBaseline', { amount: formatAmount(baseline, unit) })
          }
          onPress={onSetBaseline}
        />
        <ListRow
          leading={<IconTile icon={Trash2} />}
          title={t('activity.delete')}
          titleColor="danger"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <WriteErrorBanner onRetry={retryWrite} />
      <ChoiceDialog
        isOpen={isConfirming}
        title={t('activity.deleteDialog.title', { name: activity.name })}
        body={t('activity.deleteDialog.body')}
        choices={[
          { label: t('activity.deleteDialog.confirm'), variant: 'danger', onPress: handleDelete },
        ]}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
