import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { ResultSummary } from '@/components/ResultSummary';
import { getDurationSec } from '@/domain/session/session';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { FeatureCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession } from '../sessionContext';

export function ResultCard({ onRequestNumber }: NumberRequestProps): ReactNode {
  const { session, state, dispatch } = useSession(store => store);
  const isTraining = session.kind === 'train';

  function requestCorrection(order: number): void {
    onRequestNumber({
      title: isTraining
        ? t('runner.rest.correct', { number: order + 1 })
        : t('finish.correctResult'),
      initialValue: state.results[order]?.actual ?? 0,
      onSubmit: actual => dispatch({ type: 'correctResult', order, actual }),
    });
  }

  return (
    <FeatureCard className="gap-2.5">
      <ResultSummary
        session={session}
        results={state.results}
        unit={state.unit}
        durationSec={getDurationSec(session.startedAt, state.phase.startedAt)}
        onPressSet={requestCorrection}
      />
      {isTraining ? (
        <Text
          variant="caption"
          color="muted"
          className="-mb-1 border-t border-border pt-2.5 text-center"
        >
          {t('finish.correctHint')}
        </Text>
      ) : (
        <Button
          label={t('finish.correctResult')}
          icon={Pencil}
          variant="secondary"
          size="compact"
          onPress={() => requestCorrection(0)}
        />
      )}
    </FeatureCard>
  );
}
