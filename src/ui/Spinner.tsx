import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from './usePalette';

/** Keeps turning while JavaScript is blocked. It is decorative, so put a message beside it. */
export function Spinner(): ReactNode {
  return <ActivityIndicator aria-hidden color={usePalette().accentText} />;
}
