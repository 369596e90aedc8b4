import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, type ReactNode } from 'react';

import { ShareActions } from '@/components/share/ShareActions';
import { findSessionRecord } from '@/data/history';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';

import { DeleteSessionButton } from './components/DeleteSessionButton';
import { RecordCard } from './components/RecordCard';
import { SetList } from './components/SetList';

type SessionDetailScreenProps = StaticScreenProps<{ sessionId: string }>;

export function SessionDetailScreen({ route }: SessionDetailScreenProps): ReactNode {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const { database, plans } = useReadModel();
  // The record is read once, so a deleted session stays on screen while the screen closes.
  const record = useMemo(() => findSessionRecord(database, sessionId), [database, sessionId]);
  const plan = plans.find(({ activity }) => activity.id === record?.session.activityId);
  const backButton = (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );

  if (!record || !plan) {
    return (
      <Screen header={<NavigationBar title={t('history.detail.title')} leading={backButton} />}>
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
    <Screen
      header={
        <NavigationBar
          title={activity.name}
          subtitle={formatDate(session.date, 'mediumWithYear')}
          leading={backButton}
        />
      }
    >
      <RecordCard record={record} plan={plan} />
      <ShareActions activity={activity} record={record} />
      {session.kind === 'train' && <SetList record={record} unit={activity.unit} />}
      <DeleteSessionButton session={session} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
