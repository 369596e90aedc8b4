import type { ReactNode } from 'react';

import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import type { DeviceState } from '../standIns/deviceState';

type DeviceOutputProps = { state: DeviceState; onOpenUrl: (url: string) => void };

/** The current alert, the next reminder and today's widget entry. Tapping the last two opens their link. */
export function DeviceOutput({ state, onOpenUrl }: DeviceOutputProps): ReactNode {
  const { restAlert, reminders, widgetSnapshot } = state;
  const [reminder] = reminders;
  const widget = widgetSnapshot?.entries[0]?.content;
  const widgetText =
    widget?.kind === 'session' ? `${widget.accessibilityLabel}\n${widget.setsLabel}` : widget?.text;

  return (
    <ListGroup>
      <ListRow
        title="Rest alert"
        subtitle={
          restAlert
            ? `${restAlert.label.title}, until ${new Date(restAlert.at).toLocaleTimeString()}\n${restAlert.label.body}`
            : 'None'
        }
      />
      <ListRow
        title={`Reminders (${reminders.length})`}
        subtitle={
          reminder
            ? `${new Date(reminder.at).toLocaleString()}\n${reminder.title}: ${reminder.body}`
            : 'None'
        }
        onPress={reminder && (() => onOpenUrl(reminder.url))}
      />
      <ListRow
        title="Widget"
        subtitle={widgetText}
        onPress={widget && (() => onOpenUrl(widget.url))}
      />
    </ListGroup>
  );
}
