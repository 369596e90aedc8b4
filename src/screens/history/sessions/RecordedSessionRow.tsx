import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

import { RowDateTile } from '@/components/DayTile';
import { SetBarChart } from '@/components/SetBarChart';
import { buildResultBars } from '@/components/setBars';
import type { Unit } from '@/domain/activity';
import type { DayStatus } from '@/domain/plan/calendar';
import type { Session } from '@/domain/session/session';
import {
  getBaselineChange,
  getRecordedDurationSec,
  type SessionRecord,
} from '@/domain/statistics/sessionRecord';
import { describeSessionKind, describeSetCount } from '@/i18n/describeSession';
import {
  formatAmount,
  formatDuration,
  formatSignedNumber,
  formatSpokenAmount,
  joinParts,
} from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { SURFACE_CLASS_NAME } from '@/ui/Card';
import { Separator } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import type { SessionItem } from './listItems';

function getTileStatus({ status, kind }: Session): DayStatus {
  if (status === 'abandoned') return 'endedEarly';
  return kind === 'train' ? 'done' : 'test';
}

function formatTitle(session: Session, amount: string): string {
  if (session.kind === 'train') return amount;
  return t('history.session.measured', { kind: describeSessionKind(session), amount });
}

function listDetails(record: SessionRecord): string[] {
  const { status, kind, rating, newBaseline } = record.session;
  if (status === 'abandoned') return [t('common.endedEarly'), describeSetCount(record)];
  if (kind !== 'train') {
    return [t(`history.session.${newBaseline === null ? 'baselineKept' : 'newBaseline'}`)];
  }
  const duration = formatDuration(getRecordedDurationSec(record.session));
  return rating === null ? [duration] : [t(`common.rating.${rating}`), duration];
}

function formatBaselineChange(session: Session): string | null {
  const change = getBaselineChange(session);
  return change ? formatSignedNumber(change) : null;
}

function renderTrailing({ session, results }: SessionRecord, unit: Unit): ReactNode {
  if (session.kind === 'train') {
    return <SetBarChart size="mini" bars={buildResultBars(session.targets, results, unit)} />;
  }
  const change = formatBaselineChange(session);
  return change === null ? null : <Badge label={change} isFixedSize />;
}

type RecordedSessionRowProps = { item: SessionItem; unit: Unit };

/** The rows of one month join into a card. */
export function RecordedSessionRow({ item, unit }: RecordedSessionRowProps): ReactNode {
  const navigation = useNavigation();
  const { record, isFirstOfMonth, isLastOfMonth } = item;
  const { session } = record;
  const details = listDetails(record);
  const spokenParts = [
    formatDate(session.date, 'long'),
    formatTitle(session, formatSpokenAmount(session.total, unit)),
    ...details,
    formatBaselineChange(session),
  ];

  return (
    <View
      className={cx(
        'mx-screen px-card',
        SURFACE_CLASS_NAME,
        isFirstOfMonth ? 'rounded-t-card' : 'border-t-0',
        isLastOfMonth ? 'rounded-b-card' : 'border-b-0',
      )}
    >
      {!isFirstOfMonth && <Separator />}
      <ListRow
        aria-label={spokenParts.filter(part => part !== null).join(', ')}
        title={formatTitle(session, formatAmount(session.total, unit))}
        subtitle={joinParts(details)}
        leading={<RowDateTile date={session.date} status={getTileStatus(session)} />}
        trailing={renderTrailing(record, unit)}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      />
    </View>
  );
}
