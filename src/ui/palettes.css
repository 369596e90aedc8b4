/* tokens.ts holds the same colors for code. */
@layer theme {
  :root {
    @variant light {
      --palette-background: #eeeae4;
      --palette-surface: #fdfcfa;
      --palette-feature: #1c1917;
      --palette-inset: #e3ded6;
      --palette-foreground: #1c1917;
      --palette-muted: #645e56;
      --palette-border: #1c191714;
      --palette-outline: #8c857b;
      --palette-accent: #c93f12;
      --palette-accent-foreground: #ffffff;
      --palette-accent-text: #b0360e;
      --palette-accent-tint: #f9e4da;
      --palette-highlight: #f5b83d;
      --palette-highlight-foreground: #1c1917;
      --palette-danger: #b3261e;
      --palette-danger-foreground: #ffffff;
      --palette-backdrop: #1c191766;
    }

    @variant dark {
      --palette-background: #141210;
      --palette-surface: #211e1b;
      --palette-feature: #211e1b;
      --palette-inset: #2e2a26;
      --palette-foreground: #f6f2ec;
      --palette-muted: #a8a199;
      --palette-border: #f6f2ec17;
      --palette-outline: #756e66;
      --palette-accent: #ff7a3d;
      --palette-accent-foreground: #1c1917;
      --palette-accent-text: #ff9463;
      --palette-accent-tint: #3a2418;
      --palette-highlight: #f5b83d;
      --palette-highlight-foreground: #1c1917;
      --palette-danger: #ff8a80;
      --palette-danger-foreground: #1c1917;
      --palette-backdrop: #000000a6;
    }
  }
}
