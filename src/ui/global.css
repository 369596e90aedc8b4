@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';

@source '..';

/* HeroUI's components read the same variables. tokens.ts holds these colors for code. */
@layer theme {
  :root {
    @variant light {
      --background: #eeeae4;
      --surface: #fdfcfa;
      --feature: #1c1917;
      --inset: #e3ded6;
      --foreground: #1c1917;
      --muted: #645e56;
      --border: #1c191714;
      --outline: #8c857b;
      --accent: #c93f12;
      --accent-foreground: #ffffff;
      --accent-text: #b0360e;
      --accent-tint: #f9e4da;
      --highlight: #f5b83d;
      --highlight-foreground: #1c1917;
      --danger: #b3261e;
      --danger-foreground: #ffffff;
      --overlay: var(--surface);
      --backdrop: #1c191766;
    }

    @variant dark {
      --background: #141210;
      --surface: #211e1b;
      --feature: #211e1b;
      --inset: #2e2a26;
      --foreground: #f6f2ec;
      --muted: #a8a199;
      --border: #f6f2ec17;
      --outline: #756e66;
      --accent: #ff7a3d;
      --accent-foreground: #1c1917;
      --accent-text: #ff9463;
      --accent-tint: #3a2418;
      --highlight: #f5b83d;
      --highlight-foreground: #1c1917;
      --danger: #ff8a80;
      --danger-foreground: #1c1917;
      --overlay: var(--surface);
      --backdrop: #000000a6;
    }
  }
}

@theme inline {
  --color-feature: var(--feature);
  --color-inset: var(--inset);
  --color-outline: var(--outline);
  --color-accent-text: var(--accent-text);
  --color-accent-tint: var(--accent-tint);
  --color-highlight: var(--highlight);
  --color-highlight-foreground: var(--highlight-foreground);
}

@theme {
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
  --text-numeral--line-height: 1.25;
  --text-figure-large: 17px;
  --text-figure-large--line-height: 1.3;
  --text-figure: 14px;
  --text-figure--line-height: 1.3;
  --text-figure-small: 11px;
  --text-figure-small--line-height: 1.3;

  --tracking-display: -0.8px;
  --tracking-overline: 1px;
}
