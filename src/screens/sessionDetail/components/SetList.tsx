import type { ReactNode } from 'react';

import type { Unit } from '@/domain/activity';
import type { SetResult } from '@/domain/session/session';
import type { SessionRecord } from '@/domain/statistics/sessionRecord';
import { formatAmount, formatDuration, joinParts } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/SectionLabel';
import { Text } from '@/ui/Text';

type SetValueProps = { result: SetResult | undefined; unit: Unit };

function SetValue({ result, unit }: SetValueProps): ReactNode {
  if (!result) {
    return (
      <Text variant="caption" color="muted">
        {t('history.detail.notDone')}
      </Text>
    );
  }
  return (
    <Text variant="label" color={result.actual > result.target ? 'accentText' : 'foreground'}>
      {formatAmount(result.actual, unit)}
    </Text>
  );
}

type SetListProps = { record: SessionRecord; unit: Unit };

/** Every planned set with its goal, its result and the rest that was taken after it. */
export function SetList({ record: { session, results }, unit }: SetListProps): ReactNode {
  return (
    <>
      <SectionLabel label={t('history.detail.sets')} />
      <ListGroup>
        {session.targets.map(({ target, isRecovery }, order) => {
          const result = results[order];
          const restSec = result?.restTakenSec ?? 0;
          const goal = t('history.detail.goal', { amount: formatAmount(target, unit) });
          const rest = t('history.detail.rest', { duration: formatDuration(restSec) });
          return (
            <ListRow
              key={order}
              title={t(isRecovery ? 'history.detail.recoverySet' : 'common.set', {
                number: order + 1,
              })}
              subtitle={restSec > 0 ? joinParts([goal, rest]) : goal}
              trailing={<SetValue result={result} unit={unit} />}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
