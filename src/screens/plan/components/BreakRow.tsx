import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { getBreakEndDate, type Plan } from '@/domain/plan/plan';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

import { usePlanActions } from '../planActions';

function describeBreaks(plans: Plan[], today: LocalDate): { title: string; subtitle: string } {
  const endDates = plans.map(plan => getBreakEndDate(plan, today));
  const [firstEndDate] = endDates;
  if (firstEndDate && endDates.every(date => date === firstEndDate)) {
    return {
      title: t('common.onBreak', { date: formatDate(firstEndDate, 'medium') }),
      subtitle: t('plan.break.activeHint'),
    };
  }
  const count = endDates.filter(date => date !== null).length;
  return {
    title: t('plan.break.title'),
    subtitle: count === 0 ? t('plan.break.hint') : t('plan.break.activeCount', { count }),
  };
}

export function BreakRow({ plans }: { plans: Plan[] }): ReactNode {
  const { today } = useReadModel();
  const { openSheet } = usePlanActions();
  return (
    <ListRow
      {...describeBreaks(plans, today)}
      leading={<IconTile icon={Pause} />}
      onPress={() => openSheet({ type: 'break' })}
    />
  );
}
