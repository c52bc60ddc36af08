@font-face { font-family: Inter; font-weight: 400; src: url('/preview/fonts/400Regular/Inter_400Regular.ttf'); font-display: swap; }
@font-face { font-family: Inter; font-weight: 500; src: url('/preview/fonts/500Medium/Inter_500Medium.ttf'); font-display: swap; }
@font-face { font-family: Inter; font-weight: 700; src: url('/preview/fonts/700Bold/Inter_700Bold.ttf'); font-display: swap; }

:root {
  color-scheme: light dark;
  --background: light-dark(#f4f6f8, #09090b);
  --card: light-dark(#fff, #1a1a1d);
  --raised: light-dark(#fff, #48484e);
  --foreground: light-dark(#1b1b1b, #fafafa);
  --muted: light-dark(#5c616a, #a3a3a3);
  --border: light-dark(#eceef0, #2a2a2e);
  --control: light-dark(#7878801f, #78788038);
  --accent: #a3e635;
  --accent-text: light-dark(#3f6212, #bef264);
  --selected: light-dark(#ecfccb, #a3e63524);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-surface: light-dark(#fbe4e4, #ef444426);
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--accent-text); outline-offset: 2px; }

body {
  background: linear-gradient(170deg, light-dark(#dcf2bd, #1f2810), light-dark(#d4ebfa, #0b131b) 22%, var(--background) 55%) fixed;
  color: var(--foreground);
  font: 14px/1.45 Inter, system-ui, sans-serif;
}

a { color: var(--accent-text); font-weight: 500; }
svg { flex: none; width: 18px; height: 18px; fill: currentcolor; }
.muted { color: var(--muted); font-size: 13px; }

#panel { display: grid; grid-template-columns: minmax(0, 1fr) 380px; height: 100dvh; }
main { display: grid; grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr); gap: 16px; min-height: 0; padding: 20px 8px 20px 24px; }
aside { display: grid; align-content: start; gap: 18px; padding: 20px 24px 24px 16px; overflow-y: auto; }

header { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; }
header img { width: 40px; height: 40px; border-radius: 10px; }
h1 { margin-right: auto; font-size: 22px; letter-spacing: -0.02em; }
h1 span { color: var(--muted); font-weight: 400; }
footer { text-align: center; }

.stage { position: relative; }
.device {
  position: absolute;
  top: 50%;
  left: 50%;
  background: #0c0c0e;
  box-shadow: 0 0 0 2px #4a4a50, 0 10px 28px #0003;
  translate: -50% -50%;
}
.device iframe { display: block; border: 0; background: #09090b; }

section { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; }
.section-header { display: flex; align-items: center; justify-content: space-between; padding: 0 4px 0 14px; }
h2 { color: var(--muted); font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; }
.card { border-radius: 16px; background: var(--card); }
.card > * { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; padding: 12px 14px; }
.card > * + * { border-top: 1px solid var(--border); }
.row { display: flex; align-items: center; gap: 8px; }
.row > label, .row > .label { flex: 1; font-weight: 500; }
.row small { color: var(--muted); font-size: 12px; font-weight: 400; }
.buttons { display: flex; flex-wrap: wrap; gap: 6px; }
.buttons > * { flex: 1 1 auto; padding: 0 10px; }

button, input[type='text'] { min-height: 36px; border: 0; border-radius: 10px; background: var(--control); color: inherit; font: inherit; }
input[type='text'] { width: 140px; padding: 0 10px; }
input[type='range'] { width: 130px; }
input { accent-color: light-dark(#65a30d, #a3e635); }
input[type='checkbox'] { width: 18px; height: 18px; }
::placeholder { color: var(--muted); }
button { display: inline-flex; align-items: center; justify-content: center; gap: 6px; padding: 0 12px; font-size: 13px; font-weight: 500; cursor: pointer; }
button:enabled:hover { filter: brightness(0.94); box-shadow: inset 0 0 0 100px #8882; }
button:enabled:active { scale: 0.97; }
button:disabled { opacity: 0.45; cursor: default; }
button[aria-pressed='true'] { background: var(--selected); color: var(--accent-text); }
button.primary { min-height: 44px; border-radius: 14px; background: var(--accent); color: #1b1b1b; font-size: 14px; font-weight: 700; }
.primary + button { border-radius: 14px; }

.segments { display: flex; padding: 3px; border-radius: 12px; background: var(--control); }
.segments button { min-height: 30px; border-radius: 9px; background: none; }
.segments button[aria-pressed='true'] { background: var(--raised); color: inherit; box-shadow: 0 1px 3px #0002; }

.badge { padding: 2px 10px; border-radius: 99px; background: var(--selected); color: var(--accent-text); font-size: 12px; font-weight: 500; }
.badge.danger, [role='alert'] { background: var(--danger-surface); color: var(--danger); }
[role='alert'] { padding: 12px 14px; border-radius: 16px; }

.card > dl { grid-template-columns: auto 1fr; gap: 5px 12px; }
dt { color: var(--muted); }
dd { justify-self: end; font-weight: 500; user-select: all; }

.card > ol { gap: 8px; list-style: none; }
li svg { color: var(--accent-text); }
li span { min-width: 0; overflow-wrap: anywhere; }

@media (width < 900px) {
  #panel { grid-template-columns: minmax(0, 1fr); height: auto; }
  main { height: min(92dvh, 900px); padding: 16px; }
  aside { padding: 0 16px 24px; }
}
