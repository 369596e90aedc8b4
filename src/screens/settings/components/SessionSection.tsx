import type { LucideIcon } from 'lucide-react-native';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { updatePreferences } from '@/application/preferences';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import type { Preferences } from '@/data/preferences';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemReducedMotion } from '@/hooks/useSystemReducedMotion';
import { useWrite } from '@/hooks/useWrite';
import { formatAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/SectionLabel';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { DefaultRestForm } from './DefaultRestForm';

type SwitchName = 'sound' | 'haptics' | 'voice' | 'reduceMotionOverride';
type SwitchProps = Omit<ComponentProps<typeof SwitchRow>, 'title'>;

export function SessionSection(): ReactNode {
  const runtime = useRuntime();
  const { preferences } = useReadModel();
  const isMotionReducedBySystem = useSystemReducedMotion();
  const { runWrite, retryWrite } = useWrite();
  const [isEditingRest, setIsEditingRest] = useState(false);
  const closeSheet = (): void => setIsEditingRest(false);

  function savePreferences(changes: Partial<Preferences>): void {
    runWrite(() => updatePreferences(runtime, changes));
  }

  function getSwitchProps(name: SwitchName, icon: LucideIcon): SwitchProps {
    return {
      leading: <IconTile icon={icon} />,
      isOn: preferences[name],
      onChange: isOn => savePreferences({ [name]: isOn }),
    };
  }

  return (
    <>
      <SectionLabel label={t('settings.sessionSection')} />
      <WriteErrorBanner onRetry={retryWrite} />
      <ListGroup>
        <SwitchRow title={t('settings.sound')} {...getSwitchProps('sound', Volume2)} />
        <SwitchRow title={t('settings.haptics')} {...getSwitchProps('haptics', Vibrate)} />
        <SwitchRow
          title={t('settings.voice')}
          subtitle={t('settings.voiceDescription')}
          {...getSwitchProps('voice', MicVocal)}
        />
        <ListRow
          leading={<IconTile icon={Timer} />}
          title={t('settings.rest.title')}
          value={formatAmount(preferences.defaultRestSec, 'seconds')}
          onPress={() => setIsEditingRest(true)}
        />
        <SwitchRow
          title={t('settings.reduceMotion')}
          subtitle={isMotionReducedBySystem ? t('settings.reduceMotionBySystem') : undefined}
          {...getSwitchProps('reduceMotionOverride', Sparkles)}
        />
      </ListGroup>
      <Sheet label={t('settings.rest.title')} onClose={closeSheet}>
        {isEditingRest && (
          <DefaultRestForm
            restSec={preferences.defaultRestSec}
            onChange={defaultRestSec => savePreferences({ defaultRestSec })}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
