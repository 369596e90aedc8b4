import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Activity } from '@/domain/activity';
import { t } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

type ActivityHeadingProps = { activity: Activity; overline: string; badge?: string };

export function ActivityHeading({ activity, overline, badge }: ActivityHeadingProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="muted">
          {overline}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text role="heading" variant="title" className="shrink">
            {activity.name}
          </Text>
          {badge !== undefined && <Badge label={badge} />}
        </View>
      </View>
      <IconButton
        icon={Pencil}
        label={t('today.editActivity')}
        onPress={() => navigation.navigate('ActivityEditor', { activityId: activity.id })}
      />
    </View>
  );
}
