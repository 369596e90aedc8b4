import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/CardHeading';
import type { Activity } from '@/domain/activity';
import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';

type ActivityHeadingProps = { activity: Activity; overline: string; badgeLabel?: string };

export function ActivityHeading({
  activity,
  overline,
  badgeLabel,
}: ActivityHeadingProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-start gap-2">
      <CardHeading overline={overline} title={activity.name} badgeLabel={badgeLabel} isInRow />
      <IconButton
        icon={Pencil}
        label={t('today.editActivity')}
        onPress={() => navigation.navigate('ActivityEditor', { activityId: activity.id })}
      />
    </View>
  );
}
