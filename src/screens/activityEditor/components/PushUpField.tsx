import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { useHasProximitySensor } from '@/hooks/useHasProximitySensor';
import { t } from '@/i18n/translate';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/SwitchRow';

type PushUpFieldProps = { isOn: boolean; onChange: (isOn: boolean) => void };

export function PushUpField({ isOn, onChange }: PushUpFieldProps): ReactNode {
  if (!useHasProximitySensor()) return null;
  return (
    <ListGroup>
      <SwitchRow
        leading={<IconTile icon={Radio} />}
        title={t('activity.pushUp.title')}
        subtitle={t('activity.pushUp.subtitle')}
        isOn={isOn}
        onChange={onChange}
      />
    </ListGroup>
  );
}
