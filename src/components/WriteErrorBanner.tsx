import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';

/** Renders nothing while `onRetry` is null. */
export function WriteErrorBanner({ onRetry }: { onRetry: (() => void) | null }): ReactNode {
  if (!onRetry) return null;
  return (
    <Banner
      isError
      icon={CircleAlert}
      title={t('common.writeError.title')}
      body={t('common.writeError.body')}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
