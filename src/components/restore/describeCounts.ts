import type { Backup } from '@/data/backup/format';
import { t } from '@/i18n/translate';

/** `{ activities: "3 activities", sessions: "42 sessions" }`. */
export function describeCounts(backup: Backup): { activities: string; sessions: string } {
  return {
    activities: t('backup.activityCount', { count: backup.activities.length }),
    sessions: t('backup.sessionCount', { count: backup.sessions.length }),
  };
}
