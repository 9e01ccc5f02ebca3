@import 'tailwindcss';
@import 'uniwind';

@source not './dev';
@source not './docs';
@source not './e2e';
@source not './server';
@source not './tools';

@layer theme {
  :root {
    @variant light {
      --color-background: #f1f4f8;
      --color-card: #ffffff;
      --color-foreground: #111a26;
      --color-muted: #e4e9f0;
      --color-muted-foreground: #586677;
      --color-border: #e0e6ee;
      --color-selected: #ffffff;
      --color-control: #8794a6;
      --color-dash: #d3dbe6;
      --color-primary: #1a63c9;
      --color-primary-foreground: #ffffff;
      --color-primary-muted: #e2ecfa;
      --color-rain: #1a63c9;
      --color-rain-muted: #94bdf2;
      --color-dry: #1d7f58;
      --color-snow: #5b52c7;
      --color-maybe: #c26a00;
      --color-drizzle: #1a7f9c;
      --color-warning: #8f5400;
      --color-warning-muted: #fdf1dc;
      --color-destructive: #bb2d22;
    }

    @variant dark {
      --color-background: #0b1119;
      --color-card: #151e2b;
      --color-foreground: #eef3f9;
      --color-muted: #222e3f;
      --color-muted-foreground: #9aa9bc;
      --color-border: #263345;
      --color-selected: #3a4b63;
      --color-control: #5d6d84;
      --color-dash: #314056;
      --color-primary: #7db7ff;
      --color-primary-foreground: #0b1119;
      --color-primary-muted: #1d3250;
      --color-rain: #7db7ff;
      --color-rain-muted: #38608f;
      --color-dry: #62d0a0;
      --color-snow: #b9b3ff;
      --color-maybe: #f5bf62;
      --color-drizzle: #7fd3e8;
      --color-warning: #f5bf62;
      --color-warning-muted: #33281a;
      --color-destructive: #ff8f85;
    }
  }
}
