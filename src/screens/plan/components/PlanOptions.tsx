import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import type { Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { formatTimeOfDay } from '@/i18n/formatTimeOfDay';
import { t } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { usePlanActions } from '../planActions';
import { useReminderSwitch } from '../useReminderSwitch';
import { BreakRow } from './BreakRow';

/** The break of `plans`, and the reminder, which covers every activity. */
export function PlanOptions({ plans }: { plans: Plan[] }): ReactNode {
  const { clock, links } = useRuntime();
  const { reminders, reminderMinuteOfDay } = useReadModel().preferences;
  const { openSheet } = usePlanActions();
  const { blockingPermission, setReminders } = useReminderSwitch();
  const time = formatTimeOfDay(reminderMinuteOfDay, clock.uses24HourClock());
  const onText = blockingPermission ? t('plan.reminder.blocked') : t('plan.reminder.on', { time });

  return (
    <>
      {blockingPermission && (
        <Banner
          icon={BellOff}
          title={t('plan.reminder.denied')}
          body={t('plan.reminder.deniedBody')}
          actions={[
            blockingPermission === 'denied'
              ? { label: t('common.openSettings'), onPress: links.openAppSettings }
              : { label: t('plan.reminder.allow'), onPress: () => setReminders(true) },
          ]}
        />
      )}
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon={blockingPermission ? BellOff : Bell} />}
          title={t('plan.reminder.title')}
          subtitle={reminders ? onText : t('plan.reminder.off')}
          isOn={reminders}
          onChange={setReminders}
        />
        {reminders && (
          <ListRow
            leading={<IconTile icon={Clock} />}
            title={t('plan.reminder.time')}
            subtitle={time}
            onPress={() => openSheet({ type: 'reminderTime' })}
          />
        )}
        <BreakRow plans={plans} />
      </ListGroup>
    </>
  );
}
