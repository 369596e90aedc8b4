@import 'tailwindcss' source(none);
@import 'uniwind';
/* This precedes HeroUI, because Uniwind makes only the first theme block scopable in a browser. */
@import './palettes.css';
@import 'heroui-native/styles';

@source '..';
/* HeroUI's sources include its documentation, whose example classes would enter the bundle. */
@source not '../../node_modules/heroui-native';

/* HeroUI's components use these colors too. */
@theme inline {
  --color-background: var(--palette-background);
  --color-surface: var(--palette-surface);
  --color-feature: var(--palette-feature);
  --color-inset: var(--palette-inset);
  --color-foreground: var(--palette-foreground);
  --color-muted: var(--palette-muted);
  --color-border: var(--palette-border);
  --color-outline: var(--palette-outline);
  --color-accent: var(--palette-accent);
  --color-accent-foreground: var(--palette-accent-foreground);
  --color-accent-text: var(--palette-accent-text);
  --color-accent-tint: var(--palette-accent-tint);
  --color-highlight: var(--palette-highlight);
  --color-highlight-foreground: var(--palette-highlight-foreground);
  --color-danger: var(--palette-danger);
  --color-danger-foreground: var(--palette-danger-foreground);
  --color-backdrop: var(--palette-backdrop);
  --color-overlay: var(--palette-surface);
}

@theme {
  --color-switch-thumb: #ffffff;

  --spacing: 4px;
  --spacing-screen: 20px;
  --spacing-card: 18px;
  --spacing-touch: 44px;

  --radius-bar: 10px;
  --radius-icon: 12px;
  --radius-tile: 16px;
  --radius-input: 18px;
  --radius-option: 22px;
  --radius-card: 26px;
  --radius-sheet: 34px;

  --shadow-feature: 0 10px 24px #1c191724;
  --shadow-raised: 0 1px 3px #1c191729;

  /* Each weight is a family of its own, because Android does not select among font files by weight. */
  --font-medium: 'Manrope-Medium';
  --font-bold: 'Manrope-Bold';
  --font-extrabold: 'Manrope-ExtraBold';

  /* Sizes in rem follow the user's text size. Sizes in px label charts and tiles of fixed geometry. */
  --text-display: 2rem;
  --text-display--line-height: 1.25;
  --text-title: 1.3125rem;
  --text-title--line-height: 1.3;
  --text-heading: 1.0625rem;
  --text-heading--line-height: 1.35;
  --text-body: 0.9375rem;
  --text-body--line-height: 1.4;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.4;
  --text-overline: 0.6875rem;
  --text-overline--line-height: 1.45;
  --text-numeral: 72px;
  --text-numeral--line-height: 1.37;
  --text-numeral-small: 52px;
  --text-figure-title: 22px;
  --text-figure-title--line-height: 1.37;
  --text-figure-large: 17px;
  --text-figure-large--line-height: 1.3;
  --text-figure: 14px;
  --text-figure--line-height: 1.3;
  --text-figure-small: 11px;
  --text-figure-small--line-height: 1.3;
  --text-share-numeral: 140px;
  --text-share-numeral--line-height: 1.37;
  --text-share-title: 28px;
  --text-share-title--line-height: 1.3;
  --text-share-caption: 18px;
  --text-share-caption--line-height: 1.4;

  --tracking-share-numeral: -7px;
  --tracking-numeral: -2px;
  --tracking-display: -0.8px;
  --tracking-overline: 1px;
}
