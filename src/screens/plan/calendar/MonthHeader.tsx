import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

type MonthHeaderProps = {
  monthStart: LocalDate;
  onShift: (monthCount: number) => void;
  isPreviousDisabled?: boolean;
  /** Precedes the arrows. */
  action?: ReactNode;
};

export function MonthHeader({
  monthStart,
  onShift,
  isPreviousDisabled,
  action,
}: MonthHeaderProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center pr-1 pl-3.5">
      <Text role="heading" variant="figureLarge" className="flex-1">
        {formatDate(monthStart, 'monthAndYear')}
      </Text>
      {action}
      <IconButton
        icon={ChevronLeft}
        label={t('plan.month.previous')}
        variant="ghost"
        isDisabled={isPreviousDisabled}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('plan.month.next')}
        variant="ghost"
        onPress={() => onShift(1)}
      />
    </View>
  );
}
