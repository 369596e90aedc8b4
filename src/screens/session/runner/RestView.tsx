import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { triggerHaptic } from '@/application/sessionFeedback';
import { REST_STEP_SEC } from '@/domain/plan/targets';
import { useRuntime } from '@/hooks/useRuntime';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession } from '../sessionContext';
import { AlertBanner } from './AlertBanner';
import { RestCard } from './RestCard';
import { RestDial } from './RestDial';
import { useDiameter } from './useDiameter';

const DIAL_LIMITS = { min: 180, max: 320, widthRatio: 0.8, heightRatio: 0.85 };
const STEP = { count: REST_STEP_SEC };

export function RestView({ onRequestNumber }: NumberRequestProps): ReactNode {
  const runtime = useRuntime();
  const dispatch = useSession(session => session.dispatch);
  const { diameter, onLayout } = useDiameter(DIAL_LIMITS);

  const handleStep = useCallback(
    (stepCount: number) => {
      triggerHaptic(runtime, 'selection');
      dispatch({ type: 'adjustRest', deltaSec: stepCount * REST_STEP_SEC });
    },
    [dispatch, runtime],
  );

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        className="flex-1"
        contentContainerClassName="grow gap-2 px-screen pt-2.5"
      >
        <AlertBanner />
        <View onLayout={onLayout} className="min-h-56 grow">
          <View className="absolute inset-0 items-center justify-center">
            <RestDial diameter={diameter} onStep={handleStep} />
            {/* The buttons sit in the corners beside the dial's lower edge. */}
            <View pointerEvents="box-none" className="-mt-4 flex-row justify-between self-stretch">
              <Button
                label={t('runner.rest.remove', STEP)}
                spokenLabel={t('runner.rest.removeLabel', STEP)}
                variant="secondary"
                size="compact"
                className="min-w-21"
                onPress={() => handleStep(-1)}
              />
              <Button
                label={t('runner.rest.add', STEP)}
                spokenLabel={t('runner.rest.addLabel', STEP)}
                variant="secondary"
                size="compact"
                className="min-w-21"
                onPress={() => handleStep(1)}
              />
            </View>
          </View>
        </View>
        <RestCard onRequestNumber={onRequestNumber} />
      </ScrollView>
      <View className="px-screen pt-2.5 pb-3">
        <Button
          label={t('runner.rest.skip')}
          icon={SkipForward}
          variant="secondary"
          onPress={() => dispatch({ type: 'skipRest' })}
        />
      </View>
    </>
  );
}
