import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants';

import type { LocalDate } from '@/domain/localDate';
import { listCommonMoveDates } from '@/domain/plan/overrides';
import type { Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

import { buildDayOffChange, buildMoveChange } from '../scheduleChanges';
import { ChangeConfirmation } from './ChangeConfirmation';
import { DayMessage } from './DayMessage';
import { SheetHeading } from './SheetHeading';

type DateOptionProps = { date: LocalDate; isSelected: boolean; onPress: () => void };

function DateOption({ date, isSelected, onPress }: DateOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={formatDate(date, 'long')}
      aria-checked={isSelected}
      onPress={onPress}
      className={cx(
        'min-w-[22%] grow items-center rounded-input border-2 p-2.5 active:opacity-70',
        isSelected ? 'border-accent bg-accent-tint' : 'border-background bg-background',
      )}
    >
      <Text variant="overline" color={isSelected ? 'accentText' : 'muted'}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="label">{formatDate(date, 'dayAndMonth')}</Text>
    </Pressable>
  );
}

type MoveFormProps = {
  /** The plans whose session on `date` moves. */
  plans: Plan[];
  date: LocalDate;
  activityId: string | null;
};

export function MoveForm({ plans, date, activityId }: MoveFormProps): ReactNode {
  const { today } = useReadModel();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const freeDates = listCommonMoveDates(plans, today, date);
  const toDate =
    freeDates.find(freeDate => freeDate === chosenDate) ??
    freeDates.find(freeDate => freeDate > date) ??
    freeDates.at(-1);

  return (
    <>
      <SheetHeading
        overline={t('plan.move.from', { date: formatDate(date, 'long') })}
        title={t('plan.move.title')}
        backRequest={{ type: 'day', date, activityId }}
      />
      {toDate === undefined ? (
        <>
          <DayMessage title={t('plan.move.noDates')} body={t('plan.move.noDatesBody')} />
          <ChangeConfirmation
            label={t('plan.day.takeOff')}
            change={buildDayOffChange(plans, date)}
          />
        </>
      ) : (
        <>
          <Text color="muted">{t('plan.move.hint')}</Text>
          <View
            role="radiogroup"
            aria-label={t('plan.move.title')}
            className="flex-row flex-wrap gap-2"
          >
            {freeDates.map(freeDate => (
              <DateOption
                key={freeDate}
                date={freeDate}
                isSelected={freeDate === toDate}
                onPress={() => setChosenDate(freeDate)}
              />
            ))}
          </View>
          <ChangeConfirmation
            label={t('plan.move.confirm', { date: formatDate(toDate, 'medium') })}
            change={buildMoveChange(plans, date, toDate)}
          />
        </>
      )}
    </>
  );
}
