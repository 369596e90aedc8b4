import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="muted" className="pt-2">
      {label}
    </Text>
  );
}
