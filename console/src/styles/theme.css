@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-ui/variable/InterVariable.woff2') format('woff2');
}

:root {
  --navy: #001233;
  --navy-light: #002a5c;
  /* The bright orange is for icons and marks. Text, and whatever lies behind text, takes the deep. */
  --orange: #fd501e;
  --orange-deep: #d13c16;
  --orange-pressed: #b03010;
  --text: #1f2937;
  --text-label: #374151;
  --text-muted: #5b6472;
  --text-on-navy: #cbd5e1;
  --white: #fff;
  --ground: #f8fafc;
  --line: #e5e7eb;
  --line-strong: #8b94a3;
  --backdrop: #00123399;

  --plain: #4b5563;
  --plain-tint: #eef1f5;
  --accent: #b03010;
  --accent-tint: #ffede8;
  --info: #002a5c;
  --info-tint: #e6eefa;
  --good: #046c4e;
  --good-tint: #e3f6ee;
  --warn: #854008;
  --warn-tint: #fef3c7;
  --bad: #b42318;
  --bad-tint: #feeceb;

  --font: Inter, system-ui, sans-serif;
  --size-small: 0.78rem;
  --size-body: 0.875rem;
  --size-heading: 0.95rem;
  --size-title: 1.4rem;

  --space-1: 4px;
  --space-2: 8px;
  --space-3: 12px;
  --space-4: 16px;
  --space-6: 24px;
  --radius: 8px;
  --radius-large: 14px;
  --control-height: 34px;
  --bar-height: 48px;
  --shadow: 0 1px 3px #0012331f;
}

[data-tone='plain'] {
  --tone: var(--plain);
  --tint: var(--plain-tint);
}
[data-tone='accent'] {
  --tone: var(--accent);
  --tint: var(--accent-tint);
}
[data-tone='info'] {
  --tone: var(--info);
  --tint: var(--info-tint);
}
[data-tone='good'] {
  --tone: var(--good);
  --tint: var(--good-tint);
}
[data-tone='warn'] {
  --tone: var(--warn);
  --tint: var(--warn-tint);
}
[data-tone='bad'] {
  --tone: var(--bad);
  --tint: var(--bad-tint);
}
