import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

type ErrorScreenProps = { title: string; body: string; actionLabel: string; onAction: () => void };

export function ErrorScreen({ title, body, actionLabel, onAction }: ErrorScreenProps): ReactNode {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <EmptyState icon={TriangleAlert} title={title} body={body} />
    </Screen>
  );
}
