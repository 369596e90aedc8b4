import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useMemo, type ReactNode } from 'react';

import { ResultSummary } from '@/components/ResultSummary';
import { getResultsBySessionId } from '@/data/sessions';
import type { Unit } from '@/domain/activity';
import type { CalendarDay } from '@/domain/plan/calendar';
import type { Session } from '@/domain/session/session';
import { getRecordedDurationSec } from '@/domain/statistics/sessionRecord';
import { useRuntime } from '@/hooks/useRuntime';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

import { formatRecordedName, summarizeRecordedSession } from '../describePlan';
import { usePlanActions } from '../planActions';

type SessionResultsProps = { session: Session; unit: Unit };

function SessionResults({ session, unit }: SessionResultsProps): ReactNode {
  const { database } = useRuntime();
  const { id } = session;
  const results = useMemo(() => getResultsBySessionId(database, [id]).get(id), [database, id]);
  return (
    <ResultSummary
      session={session}
      results={results ?? []}
      unit={unit}
      durationSec={getRecordedDurationSec(session)}
    />
  );
}

type RecordedSessionsProps = { day: CalendarDay; unit: Unit };

/** A row for each session of the day. Its sets show too if no other is recorded or planned. */
export function RecordedSessions({ day, unit }: RecordedSessionsProps): ReactNode {
  const navigation = useNavigation();
  const { closeSheet } = usePlanActions();
  const [firstSession, ...otherSessions] = day.recordedSessions;
  const isOnlySession = otherSessions.length === 0 && !day.plannedSession;

  function openSession(sessionId: string): void {
    closeSheet();
    navigation.navigate('SessionDetail', { sessionId });
  }

  return (
    <>
      {firstSession && isOnlySession && <SessionResults session={firstSession} unit={unit} />}
      {day.recordedSessions.map(session => (
        <ListRow
          key={session.id}
          leading={<IconTile icon={session.status === 'done' ? Check : Minus} />}
          title={formatRecordedName(session)}
          subtitle={summarizeRecordedSession(session, unit)}
          onPress={() => openSession(session.id)}
        />
      ))}
    </>
  );
}
