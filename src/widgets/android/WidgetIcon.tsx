import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

// Path data of the Lucide icons (ISC license). A widget cannot render React Native components.
const ICON_PATHS = {
  flame:
    'M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4',
  check: 'M20 6 9 17l-5-5',
};

type WidgetIconProps = {
  name: keyof typeof ICON_PATHS;
  size: number;
  color: string;
  strokeWidth?: number;
};

export function WidgetIcon({ name, size, color, strokeWidth = 2 }: WidgetIconProps): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[name]}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
