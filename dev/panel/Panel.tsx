import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { toLocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/formatDate';
import { ButtonRow, RowButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SectionLabel } from '@/ui/SectionLabel';
import { SwitchRow } from '@/ui/SwitchRow';

import type { Preview } from '../preview';
import { DeviceOutput } from './DeviceOutput';

const DAY_MS = 24 * 60 * 60 * 1000;
const SENSOR_COVER_MS = 250;

type PanelProps = { preview: Preview; onReload: () => void };

export function Panel({ preview, onReload }: PanelProps): ReactNode {
  const { device, services } = preview;
  const state = useStore(device);
  const [shownTime, setShownTime] = useState(services.clock.now);

  function setTime(timestamp: number): void {
    preview.setTime(timestamp);
    setShownTime(timestamp);
  }

  function coverSensor(): void {
    device.setState({ isSensorCovered: true });
    setTimeout(() => device.setState({ isSensorCovered: false }), SENSOR_COVER_MS);
  }

  return (
    <>
      <ScreenTitle title="Preview" subtitle={formatDate(toLocalDate(shownTime), 'long')} />
      <Card>
        <ButtonRow>
          <RowButton
            label="Load sample data"
            onPress={() => void preview.replaceData().then(onReload)}
          />
          <RowButton label="Reset" onPress={() => void preview.replaceData([]).then(onReload)} />
          <RowButton label="Previous day" onPress={() => setTime(services.clock.now() - DAY_MS)} />
          <RowButton label="Next day" onPress={() => setTime(services.clock.now() + DAY_MS)} />
          <RowButton label="Real date" onPress={() => setTime(Date.now())} />
          <RowButton label="Relaunch" onPress={onReload} />
          <RowButton
            label="Cover the sensor"
            isDisabled={!state.isSensorListening}
            onPress={coverSensor}
          />
          <RowButton
            label="End the rest"
            isDisabled={!state.restAlert}
            onPress={() => state.restAlert && setTime(state.restAlert.at)}
          />
        </ButtonRow>
      </Card>
      <SectionLabel label="Device" />
      <ListGroup>
        <SwitchRow
          title="Allow notifications"
          isOn={state.notificationPermission !== 'denied'}
          onChange={isOn =>
            device.setState({ notificationPermission: isOn ? 'granted' : 'denied' })
          }
        />
        <SwitchRow
          title="Allow exact alarms"
          isOn={state.canScheduleExactAlarms}
          onChange={isOn => device.setState({ canScheduleExactAlarms: isOn })}
        />
        <SwitchRow
          title="Allow photo access"
          isOn={state.isPhotoAccessGranted}
          onChange={isOn => device.setState({ isPhotoAccessGranted: isOn })}
        />
        <SwitchRow
          title="Has a proximity sensor"
          isOn={state.hasProximitySensor}
          onChange={isOn => device.setState({ hasProximitySensor: isOn })}
        />
      </ListGroup>
      <SectionLabel label="Outside the app" />
      <DeviceOutput state={state} onOpenUrl={url => device.setState({ openedLink: { url } })} />
    </>
  );
}
