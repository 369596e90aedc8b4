import type { ReactNode } from 'react';
import { View } from 'react-native';

const SEGMENT_CLASS_NAMES = {
  done: 'bg-foreground',
  current: 'bg-accent',
  pending: 'bg-inset',
  test: 'bg-highlight',
};

type SegmentStatus = keyof typeof SEGMENT_CLASS_NAMES;

export function getSegmentStatus(index: number, currentIndex: number): SegmentStatus {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'pending';
}

type ProgressSegmentsProps = { label: string; segments: SegmentStatus[] };

export function ProgressSegments({ label, segments }: ProgressSegmentsProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1">
      {segments.map((status, index) => (
        <View key={index} className={`h-1.5 flex-1 rounded-full ${SEGMENT_CLASS_NAMES[status]}`} />
      ))}
    </View>
  );
}
