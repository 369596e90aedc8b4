import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';

import { setManualBaseline } from '@/application/activities';
import { getPlan } from '@/application/readModel';
import { BackButton } from '@/components/BackButton';
import { NumberField } from '@/components/NumberField';
import { SetBarChart } from '@/components/SetBarChart';
import { buildTargetBars } from '@/components/setBars';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { BASELINE_RANGES, type Unit } from '@/domain/activity';
import { parseWholeNumber } from '@/domain/numbers';
import { INITIAL_FACTOR_PERCENT } from '@/domain/plan/factor';
import { buildSetTargets } from '@/domain/plan/targets';
import { useRuntime } from '@/hooks/useRuntime';
import { useStartSession } from '@/hooks/useStartSession';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card, FeatureCard } from '@/ui/Card';
import { ChoiceDialog } from '@/ui/ChoiceDialog';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SectionLabel } from '@/ui/SectionLabel';

const SUGGESTED_BASELINES: Record<Unit, number> = { reps: 10, seconds: 30 };
const STEPS: Record<Unit, number> = { reps: 1, seconds: 5 };

type BaselineSetupScreenProps = StaticScreenProps<{ activityId: string }>;

export function BaselineSetupScreen({ route }: BaselineSetupScreenProps): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const startSession = useStartSession();
  const { runWrite, retryWrite, clearFailure } = useWrite();
  const [{ activity, defaultRestSec }] = useState(() =>
    getPlan(runtime.readModelStore.getState(), route.params.activityId),
  );
  const { unit } = activity;
  const hasBaseline = activity.baseline !== null;

  const [text, setText] = useState(String(activity.baseline ?? SUGGESTED_BASELINES[unit]));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [pendingWrite, setPendingWrite] = useState<{ write: () => void } | null>(null);
  const baseline = parseWholeNumber(text, BASELINE_RANGES[unit]);

  function confirmAndRun(write: () => void): void {
    if (hasBaseline) setPendingWrite({ write });
    else runWrite(write);
  }

  function handleChangeText(changedText: string): void {
    setText(changedText);
    clearFailure();
  }

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (baseline === null) return;
    confirmAndRun(() => {
      setManualBaseline(runtime, activity.id, baseline);
      navigation.navigate('Home', undefined, { pop: true });
    });
  }

  return (
    <Screen
      header={<NavigationBar title={activity.name} leading={<BackButton />} />}
      footer={
        <>
          <WriteErrorBanner onRetry={retryWrite} />
          <Button
            label={t(hasBaseline ? 'baseline.update' : 'baseline.create')}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScreenTitle title={t('baseline.title')} subtitle={t(`baseline.subtitle.${unit}`)} />
      <Card className="gap-2">
        <NumberField
          label={t('baseline.field')}
          text={text}
          onChangeText={handleChangeText}
          onSubmit={handleSubmit}
          unit={unit}
          range={BASELINE_RANGES[unit]}
          step={STEPS[unit]}
          isValidated={hasSubmitted}
        />
        {baseline !== null && (
          <>
            <SectionLabel label={t('baseline.firstSession')} />
            <SetBarChart
              isAnimated
              bars={buildTargetBars(
                buildSetTargets({
                  ...activity,
                  baseline,
                  defaultRestSec,
                  factorPercent: INITIAL_FACTOR_PERCENT,
                }),
                unit,
              )}
            />
          </>
        )}
      </Card>
      <FeatureCard className="py-2">
        <ListRow
          leading={<IconTile icon={Flame} />}
          title={t('common.findMax')}
          subtitle={t('baseline.findMaxHint')}
          onPress={() => confirmAndRun(() => startSession(activity.id, 'max'))}
        />
      </FeatureCard>
      <ChoiceDialog
        isOpen={pendingWrite !== null}
        title={t('baseline.restartDialog.title')}
        body={t('baseline.restartDialog.body')}
        choices={[
          {
            label: t('baseline.restartDialog.confirm'),
            onPress: () => pendingWrite && runWrite(pendingWrite.write),
          },
        ]}
        cancelLabel={t('common.cancel')}
        onClose={() => setPendingWrite(null)}
      />
    </Screen>
  );
}
