import { useUniwind } from 'uniwind';

import { palettes, type Palette } from './tokens';

/** The colors of the nearest theme, for props that take no class name. */
export function usePalette(): Palette {
  return palettes[useUniwind().theme];
}
