import type { ReactNode } from 'react';

import type { ActivityDraft } from '@/domain/activity';
import { useReadModel } from '@/hooks/useReadModel';
import { t } from '@/i18n/translate';
import { Chip, ChipRow } from '@/ui/Chip';

const SUGGESTIONS = [
  { key: 'pushUps', unit: 'reps' },
  { key: 'pullUps', unit: 'reps' },
  { key: 'squats', unit: 'reps' },
  { key: 'plank', unit: 'seconds' },
  { key: 'dips', unit: 'reps' },
  { key: 'sitUps', unit: 'reps' },
  { key: 'wallSit', unit: 'seconds' },
  { key: 'deadHang', unit: 'seconds' },
] as const;

type SuggestionRowProps = { onSelect: (changes: Partial<ActivityDraft>) => void };

/** Common exercises that the user has not added yet. */
export function SuggestionRow({ onSelect }: SuggestionRowProps): ReactNode {
  const existingNames = useReadModel().plans.map(plan => plan.activity.name);
  const drafts = SUGGESTIONS.map(({ key, unit }) => ({
    name: t(`activity.suggestions.${key}`),
    unit,
    pushUpSensor: key === 'pushUps',
  }));
  return (
    <ChipRow>
      {drafts
        .filter(draft => !existingNames.includes(draft.name))
        .map(draft => (
          <Chip key={draft.name} label={draft.name} onPress={() => onSelect(draft)} />
        ))}
    </ChipRow>
  );
}
