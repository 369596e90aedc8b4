import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { iconSizes, type ColorName } from './tokens';
import { usePalette } from './usePalette';

type IconProps = {
  /** Import it by path (`lucide-react-native/icons/play`), which keeps the other icons out of the bundle. */
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof iconSizes;
};

export function Icon({ icon: Glyph, color = 'foreground', size = 'medium' }: IconProps): ReactNode {
  return <Glyph aria-hidden color={usePalette()[color]} size={iconSizes[size]} />;
}
