import type { HexColor } from 'react-native-android-widget';

import { widgetTheme } from '../widgetTheme';

/** The theme's colors with the type that react-native-android-widget requires. */
export const colors = widgetTheme.colors as Record<keyof typeof widgetTheme.colors, HexColor>;
