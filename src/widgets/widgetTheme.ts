import { fontFamilies, palettes } from '@/ui/tokens';

const { dark, light } = palettes;

/** Widgets and the live activity are charcoal in both system themes. */
export const widgetTheme = {
  colors: {
    background: light.feature,
    foreground: dark.foreground,
    muted: dark.muted,
    track: dark.border,
    accent: dark.accent,
    accentText: dark.accentText,
    accentTint: dark.accentTint,
    highlight: dark.highlight,
  },
  fonts: fontFamilies,
  /** Equals the opacity of a recovery set in `SetBarChart`. */
  recoverySetOpacity: 0.35,
};

export type WidgetTheme = typeof widgetTheme;
