import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { updatePreferences } from '@/application/preferences';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { SURGE_PEAK_INDEX } from '@/domain/plan/targets';
import type { SessionState } from '@/domain/session/state';
import { usePreference } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { describeAllOutKind } from '@/i18n/describeSession';
import { joinParts } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { getSegmentStatus, ProgressSegments } from '@/ui/ProgressSegments';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useSession } from '../sessionContext';

function describePosition({ kind, method, phase, results, targets }: SessionState): string {
  if (kind !== 'train') return describeAllOutKind(kind);
  if (phase.name === 'resting') return t('runner.rest.title');
  const index = results.length;
  if (index === targets.length - 1) return t('runner.lastSet');
  const position = t('runner.setPosition', { number: index + 1, setCount: targets.length });
  if (targets[index]?.isRecovery) return joinParts([position, t('runner.recovery')]);
  return method === 'SURGE' && index === SURGE_PEAK_INDEX
    ? joinParts([position, t('runner.peak')])
    : position;
}

export function RunnerHeader({ hasHandsFreeSwitch }: { hasHandsFreeSwitch: boolean }): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { runWrite, retryWrite } = useWrite();
  const handsFree = usePreference('handsFree');
  const name = useSession(({ plan }) => plan.activity.name);
  const targets = useSession(({ state }) => state.targets);
  const doneCount = useSession(({ state }) => state.results.length);
  const position = useSession(({ state }) => describePosition(state));
  useAnnouncement(position);

  return (
    <>
      <NavigationBar
        title={name}
        subtitle={position}
        leading={
          <IconButton icon={X} label={t('runner.quit')} onPress={() => navigation.goBack()} />
        }
        trailing={
          hasHandsFreeSwitch && (
            <IconButton
              icon={Radio}
              label={t('runner.handsFree.toggle')}
              isChecked={handsFree}
              onPress={() => runWrite(() => updatePreferences(runtime, { handsFree: !handsFree }))}
            />
          )
        }
      />
      {targets.length > 1 && (
        <ProgressSegments
          label={t('runner.progress', { doneCount, setCount: targets.length })}
          segments={targets.map((_, index) => getSegmentStatus(index, doneCount))}
        />
      )}
      <WriteErrorBanner onRetry={retryWrite} />
    </>
  );
}
