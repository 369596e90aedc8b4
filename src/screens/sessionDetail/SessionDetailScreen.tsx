import type { StaticScreenProps } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useMemo, type ReactNode } from 'react';

import { BackButton } from '@/components/BackButton';
import { ShareActions } from '@/components/share/ShareActions';
import { findSessionRecord } from '@/data/history';
import { useReadModel } from '@/hooks/useReadModel';
import { t } from '@/i18n/translate';
import { EmptyState } from '@/ui/EmptyState';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';

import { RecordCard } from './components/RecordCard';
import { RecordHeader } from './components/RecordHeader';
import { SetList } from './components/SetList';

type SessionDetailScreenProps = StaticScreenProps<{ sessionId: string }>;

export function SessionDetailScreen({ route }: SessionDetailScreenProps): ReactNode {
  const { sessionId } = route.params;
  const { database, plans } = useReadModel();
  // The record is read once, so a deleted session stays on screen while the screen closes.
  const record = useMemo(() => findSessionRecord(database, sessionId), [database, sessionId]);
  const plan = plans.find(({ activity }) => activity.id === record?.session.activityId);

  if (!record || !plan) {
    return (
      <Screen header={<NavigationBar title={t('history.detail.title')} leading={<BackButton />} />}>
        <EmptyState
          icon={ChartNoAxesColumn}
          title={t('history.detail.missing.title')}
          body={t('history.detail.missing.body')}
        />
      </Screen>
    );
  }

  const { activity } = plan;
  const { session } = record;
  return (
    <Screen header={<RecordHeader activityName={activity.name} session={session} />}>
      <RecordCard record={record} plan={plan} />
      <ShareActions activity={activity} record={record} />
      {session.kind === 'train' && <SetList record={record} unit={activity.unit} />}
    </Screen>
  );
}
