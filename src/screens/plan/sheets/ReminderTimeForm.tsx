import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { updatePreferences } from '@/application/preferences';
import { MINUTES_PER_HALF_DAY, MINUTES_PER_HOUR, shiftTimeOfDay } from '@/domain/timeOfDay';
import { usePreference } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { formatTimeOfDay, getClockFace } from '@/i18n/formatTimeOfDay';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { usePlanActions } from '../planActions';
import { SheetHeading } from './SheetHeading';

const MINUTE_STEP = 5;
const PERIODS = ['am', 'pm'] as const;

type StepperProps = {
  text: string;
  laterLabel: string;
  earlierLabel: string;
  onStep: (direction: 1 | -1) => void;
};

function Stepper({ text, laterLabel, earlierLabel, onStep }: StepperProps): ReactNode {
  return (
    <View className="w-26 items-center">
      <IconButton icon={ChevronUp} label={laterLabel} variant="inset" onPress={() => onStep(1)} />
      <Text variant="numeral" className="tabular-nums">
        {text}
      </Text>
      <IconButton
        icon={ChevronDown}
        label={earlierLabel}
        variant="inset"
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

export function ReminderTimeForm(): ReactNode {
  const runtime = useRuntime();
  const { submitWrite } = usePlanActions();
  const [minuteOfDay, setMinuteOfDay] = useState(usePreference('reminderMinuteOfDay'));
  const uses24HourClock = runtime.clock.uses24HourClock();
  const { hour, minute, period } = getClockFace(minuteOfDay, uses24HourClock);
  const shiftTime = (minuteCount: number): void =>
    setMinuteOfDay(previous => shiftTimeOfDay(previous, minuteCount));
  useAnnouncement(formatTimeOfDay(minuteOfDay, uses24HourClock));

  return (
    <>
      <SheetHeading overline={t('plan.allActivities')} title={t('plan.reminder.time')} />
      <View className="flex-row items-center justify-center py-2">
        <Stepper
          text={hour}
          laterLabel={t('plan.reminder.hourLater')}
          earlierLabel={t('plan.reminder.hourEarlier')}
          onStep={direction => shiftTime(direction * MINUTES_PER_HOUR)}
        />
        <Text aria-hidden variant="numeral" color="muted">
          :
        </Text>
        <Stepper
          text={minute}
          laterLabel={t('plan.reminder.minutesLater', { count: MINUTE_STEP })}
          earlierLabel={t('plan.reminder.minutesEarlier', { count: MINUTE_STEP })}
          onStep={direction => shiftTime(direction * MINUTE_STEP)}
        />
      </View>
      {!uses24HourClock && (
        <SegmentedControl
          label={t('plan.reminder.period')}
          options={PERIODS.map(value => ({ value, label: t(`plan.clock.${value}`) }))}
          value={period}
          onChange={value => shiftTime(value === period ? 0 : MINUTES_PER_HALF_DAY)}
        />
      )}
      <Button
        label={t('common.save')}
        onPress={() =>
          submitWrite(() => updatePreferences(runtime, { reminderMinuteOfDay: minuteOfDay }))
        }
      />
    </>
  );
}
