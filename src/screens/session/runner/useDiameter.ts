import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

type DiameterLimits = { max: number; horizontalMargin: number; verticalMargin: number };

/** The diameter of the largest circle that fits the view which receives `onLayout`. */
export function useDiameter(limits: DiameterLimits): {
  diameter: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  return {
    diameter: Math.floor(
      Math.max(
        0,
        Math.min(limits.max, width - limits.horizontalMargin, height - limits.verticalMargin),
      ),
    ),
    onLayout: event => setHeight(event.nativeEvent.layout.height),
  };
}
