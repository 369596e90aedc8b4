import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import type { Notice } from './NoticeDetail';

type NoticeListProps = { notices: Notice[]; onOpen: (notice: Notice) => void };

function describeNotice({ license, names }: Notice): string {
  if (names.length === 1) return license;
  return t('settings.licenses.sharedLicense', { license, count: names.length });
}

export function NoticeList({ notices, onOpen }: NoticeListProps): ReactNode {
  return (
    <ListGroup>
      {notices.map((notice, index) => (
        <ListRow
          key={index}
          title={notice.names[0] ?? ''}
          subtitle={describeNotice(notice)}
          onPress={() => onOpen(notice)}
        />
      ))}
    </ListGroup>
  );
}
