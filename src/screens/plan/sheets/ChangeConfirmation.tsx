import type { ReactNode } from 'react';

import { useReadModel } from '@/hooks/useReadModel';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { describeTestDate } from '../describePlan';
import { usePlanActions, type ScheduleChange } from '../planActions';

type ChangeConfirmationProps = { label: string; change: ScheduleChange };

/** Previews the test date that `change` gives, above the button that applies it. */
export function ChangeConfirmation({ label, change }: ChangeConfirmationProps): ReactNode {
  const { today } = useReadModel();
  const { applyChange } = usePlanActions();
  return (
    <>
      <Text variant="captionStrong" aria-live="polite" className="text-center">
        {describeTestDate(change.plans, change.plans.map(change.changePlan), today)}
      </Text>
      <Button label={label} onPress={() => applyChange(change)} />
    </>
  );
}
