import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { t } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { Notice } from '../usePlanEditing';

type ChangeNoticeProps = { notice: Notice | null; onRetry: (() => void) | null };

/** The result of the latest change: the new test date with an undo, or the failed write. */
export function ChangeNotice({ notice, onRetry }: ChangeNoticeProps): ReactNode {
  // Banner announces only its title, which leaves out the test date.
  useAnnouncement(notice && `${notice.title}. ${notice.body}`);
  if (onRetry || !notice) return <WriteErrorBanner onRetry={onRetry} />;
  return (
    <Banner
      icon={CalendarCheck}
      title={notice.title}
      body={notice.body}
      actions={[
        { label: t('plan.notice.undo'), onPress: notice.undo },
        { label: t('plan.notice.dismiss'), onPress: notice.dismiss },
      ]}
    />
  );
}
