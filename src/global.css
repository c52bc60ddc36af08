@import 'tailwindcss';
@import 'uniwind';

@theme {
  --font-inter: 'Inter_400Regular';
  --font-inter-medium: 'Inter_500Medium';
  --font-inter-semibold: 'Inter_600SemiBold';
  --font-inter-bold: 'Inter_700Bold';

  --color-accent: #a3e635;
  --color-on-accent: #1b1b1b;
  --color-online: #22c55e;
  --color-offline: #ef4444;

  --color-tint-green: #10b981;
  --color-tint-blue: #3b82f6;
  --color-tint-violet: #8b5cf6;
  --color-tint-sky: #0ea5e9;
  --color-tint-amber: #f59e0b;
  --color-tint-pink: #ec4899;
  --color-tint-orange: #f97316;
  --color-tint-red: #ef4444;
  --color-tint-teal: #14b8a6;
  --color-tint-gray: #8e8e93;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f4f6f8;
      --color-card: #ffffff;
      --color-sheet: #f4f6f8;
      --color-raised: #ffffff;
      --color-foreground: #1b1b1b;
      --color-muted: #5c616a;
      --color-border: #eceef0;
      --color-control: #7878801f;
      --color-track: #78788040;
      --color-accent-text: #3f6212;
      --color-selected: #ecfccb;
      --color-danger: #b91c1c;
      --color-danger-surface: #fbe4e4;
      --color-warning: #92400e;
      --color-warning-surface: #fef3c7;
      --color-glow-start: #dcf2bd;
      --color-glow-middle: #d4ebfa;
    }

    @variant dark {
      --color-background: #09090b;
      --color-card: #1a1a1d;
      --color-sheet: #111114;
      --color-raised: #48484e;
      --color-foreground: #fafafa;
      --color-muted: #a3a3a3;
      --color-border: #2a2a2e;
      --color-control: #78788038;
      --color-track: #78788059;
      --color-accent-text: #bef264;
      --color-selected: #a3e63524;
      --color-danger: #fca5a5;
      --color-danger-surface: #ef444426;
      --color-warning: #fcd34d;
      --color-warning-surface: #f59e0b24;
      --color-glow-start: #1f2810;
      --color-glow-middle: #0b131b;
    }
  }
}
