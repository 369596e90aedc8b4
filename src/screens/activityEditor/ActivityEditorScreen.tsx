import {
  StackActions,
  useNavigation,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { createActivity, updateActivity } from '@/application/activities';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { hasSessions } from '@/data/sessions';
import { validateName, type ActivityDraft } from '@/domain/activity';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useSelectActivity } from '@/hooks/useSelection';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { ChoiceDialog } from '@/ui/ChoiceDialog';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';

import { ActivityActions } from './components/ActivityActions';
import { MethodField } from './components/MethodField';
import { NameField } from './components/NameField';
import { PushUpField } from './components/PushUpField';
import { SuggestionRow } from './components/SuggestionRow';
import { UnitField } from './components/UnitField';

const EMPTY_DRAFT: ActivityDraft = { name: '', unit: 'reps', method: 'CLIMB', pushUpSensor: false };

type ActivityEditorScreenProps = StaticScreenProps<{ activityId?: string }>;

export function ActivityEditorScreen({ route }: ActivityEditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { plans } = useReadModel();
  const selectActivity = useSelectActivity();
  const { runWrite, retryWrite, clearFailure } = useWrite();

  // These keep their first values, so the screen stays intact while it closes after a deletion.
  const [activity] = useState(
    plans.find(plan => plan.activity.id === route.params.activityId)?.activity,
  );
  const [isUnitLocked] = useState(
    () => activity !== undefined && hasSessions(runtime.database, activity.id),
  );
  const initialDraft = activity ?? EMPTY_DRAFT;

  const [draft, setDraft] = useState<ActivityDraft>(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const leaveScreen = useLeaveGuard(!shallow(draft, initialDraft), setBlockedAction);

  function updateDraft(changes: Partial<ActivityDraft>): void {
    setDraft({ ...draft, ...changes });
    clearFailure();
  }

  function saveDraft(shouldSetBaseline: boolean): void {
    setHasSubmitted(true);
    if (validateName(draft.name) !== null) return;
    runWrite(() => {
      if (activity) updateActivity(runtime, activity.id, draft);
      const activityId = activity?.id ?? createActivity(runtime, draft);
      selectActivity(activityId);
      leaveScreen(
        shouldSetBaseline
          ? StackActions.replace('BaselineSetup', { activityId })
          : StackActions.pop(),
      );
    });
  }

  const handleSave = (): void => saveDraft(draft.unit !== activity?.unit);

  return (
    <Screen
      header={
        <NavigationBar
          title={t(activity ? 'activity.editTitle' : 'activity.newTitle')}
          leading={
            <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          }
        />
      }
      footer={
        <>
          <WriteErrorBanner onRetry={retryWrite} />
          <Button label={t('common.save')} onPress={handleSave} />
        </>
      }
    >
      <NameField
        name={draft.name}
        hasSubmitted={hasSubmitted}
        onChange={name => updateDraft({ name })}
      />
      {!activity && <SuggestionRow onSelect={updateDraft} />}
      <UnitField
        unit={draft.unit}
        savedActivity={activity}
        isLocked={isUnitLocked}
        onChange={unit => updateDraft({ unit })}
      />
      <MethodField method={draft.method} onChange={method => updateDraft({ method })} />
      {draft.unit === 'reps' && (
        <PushUpField
          isOn={draft.pushUpSensor}
          onChange={pushUpSensor => updateDraft({ pushUpSensor })}
        />
      )}
      {activity && (
        <ActivityActions
          activity={activity}
          onSetBaseline={() => saveDraft(true)}
          onDeleted={() => leaveScreen(StackActions.pop())}
        />
      )}
      <ChoiceDialog
        isOpen={blockedAction !== null}
        title={t('activity.discardDialog.title')}
        body={t('activity.discardDialog.body')}
        choices={[
          {
            label: t('activity.discardDialog.confirm'),
            variant: 'danger',
            onPress: () => blockedAction && leaveScreen(blockedAction),
          },
        ]}
        cancelLabel={t('activity.discardDialog.cancel')}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
