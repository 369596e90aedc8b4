import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/IconButton';

type Step = { label: string; isDisabled: boolean; onPress: () => void };
type StepButtonsProps = { previous: Step; next: Step };

/** Moves a chart back and forth in time. It sits at the right edge of a card. */
export function StepButtons({ previous, next }: StepButtonsProps): ReactNode {
  return (
    <View className="-my-1 -mr-3 flex-row">
      <IconButton {...previous} icon={ChevronLeft} variant="ghost" />
      <IconButton {...next} icon={ChevronRight} variant="ghost" />
    </View>
  );
}
