import type { ReactNode } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = { message: string | null; className?: string };

export function FieldError({ message, className }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Text variant="captionStrong" color="danger" className={className}>
      {message}
    </Text>
  );
}
