import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { clampToRange, type Range } from '@/domain/numbers';

/** The ratios are the fractions of the window's width and of the view's height that the circle may fill. */
type DiameterLimits = Range & { widthRatio: number; heightRatio: number };

/** The diameter of the largest circle that fits the view which receives `onLayout`. */
export function useDiameter(limits: DiameterLimits): {
  diameter: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  const fittingDiameter = Math.min(width * limits.widthRatio, height * limits.heightRatio);
  return {
    diameter: Math.floor(clampToRange(fittingDiameter, limits)),
    onLayout: event => setHeight(event.nativeEvent.layout.height),
  };
}
