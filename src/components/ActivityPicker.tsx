import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useReadModel } from '@/hooks/useReadModel';
import { t } from '@/i18n/translate';
import { Chip, ChipRow } from '@/ui/Chip';
import { useIsMotionReduced } from '@/ui/motion';

/** The part of the preceding chip that stays visible when the row scrolls to the selection. */
const SCROLL_MARGIN = 64;

type ActivityPickerProps = {
  /** Null while one of the further chips is selected. */
  selectedId: string | null;
  onSelect: (activityId: string) => void;
  /** Further chips, after the activities. */
  children?: ReactNode;
};

export function ActivityPicker({ selectedId, onSelect, children }: ActivityPickerProps): ReactNode {
  const { plans } = useReadModel();
  const isMotionReduced = useIsMotionReduced();
  const rowRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = selectedId === null ? undefined : offsets[selectedId];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    rowRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedOffset]);

  useEffect(() => {
    if (selectedId === null) rowRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [isMotionReduced, selectedId]);

  return (
    <ChipRow ref={rowRef} radioGroupLabel={t('common.activities')}>
      {plans.map(({ activity: { id, name } }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onOffsetChange={offset => setOffsets(previous => ({ ...previous, [id]: offset }))}
        />
      ))}
      {children}
    </ChipRow>
  );
}
