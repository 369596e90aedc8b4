import { getCurrentTarget, type SessionState } from '@/domain/session/state';
import { formatAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import type { RestLabel } from '@/services/restAlerts';

export function buildRestLabel(activityName: string, state: SessionState): RestLabel {
  return {
    title: t('runner.alert.title', { name: activityName }),
    endTitle: t('runner.alert.endTitle'),
    body: t('runner.alert.body', {
      number: state.results.length + 1,
      setCount: state.targets.length,
      amount: formatAmount(getCurrentTarget(state), state.unit),
    }),
  };
}
