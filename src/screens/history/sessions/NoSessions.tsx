import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function NoSessions(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow px-screen">
      <EmptyState
        icon={ChartNoAxesColumn}
        title={t('history.empty.title')}
        body={t('history.empty.body')}
        action={
          <Button
            label={t('history.empty.action')}
            onPress={() => navigation.navigate('Home', { screen: 'Today' })}
          />
        }
      />
    </ScrollView>
  );
}
