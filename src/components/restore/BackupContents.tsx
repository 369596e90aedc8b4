import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Backup } from '@/data/backup/format';
import { t } from '@/i18n/translate';
import { Text } from '@/ui/Text';

import { SummaryTable } from '../SummaryTable';

const MAX_LISTED_ACTIVITY_COUNT = 4;

/** The first activities of `backup`, each with its number of sessions. */
export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const rows = backup.activities.slice(0, MAX_LISTED_ACTIVITY_COUNT).map(({ id, name }) => {
    const count = backup.sessions.filter(session => session.activityId === id).length;
    return { key: id, label: name, value: t('backup.sessionCount', { count }) };
  });
  const unlistedCount = backup.activities.length - rows.length;
  if (rows.length === 0) return null;
  return (
    <View className="mb-3 gap-2">
      <SummaryTable rows={rows} />
      {unlistedCount > 0 && (
        <Text variant="caption" color="muted" className="text-center">
          {t('backup.restore.moreActivities', { count: unlistedCount })}
        </Text>
      )}
    </View>
  );
}
