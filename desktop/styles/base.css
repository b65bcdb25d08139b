/* The phone's colours, under the same names. look.test.ts holds the two together. */
:root {
  --white: #ffffff;
  --ground: #f5f6ff;
  --border: #e2e8f0;
  --pressed: #eef1f7;
  --ink: #0f172a;
  --label: #334155;
  --muted: #5b6b82;
  --faint: #cbd5e1;
  --accent: #b05500;
  --accent-pressed: #8a4200;
  --accent-light: #e5952a;
  --accent-wash: #fff7ed;
  --good: #15803d;
  --good-bright: #86efac;
  --bad: #dc2626;
  --bad-deep: #b91c1c;
  --bad-bright: #fca5a5;
  --late: #92400e;
  --late-bright: #fbbf24;
  --late-wash: #fffbeb;
  --late-border: #fde68a;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--ink);
  font:
    15px/1.45 Roboto,
    'Segoe UI',
    system-ui,
    sans-serif;
}

:lang(ur) body {
  line-height: 1.9;
}

h1,
h2,
p,
dl,
dd,
ul,
ol,
figure {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 26px;
  outline: none;
  overflow-wrap: anywhere;
}

h2,
caption {
  font-size: 16px;
  font-weight: 700;
}

a {
  color: var(--accent);
}

:is(a, button, input):focus-visible,
input:focus-visible + span {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
}

.good {
  color: var(--good);
}

.bad {
  color: var(--bad-deep);
}

.late {
  color: var(--late);
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[dir='rtl'] .icon-signOut {
  transform: scaleX(-1);
}

.card {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--white);
}

.card > h2 {
  margin-bottom: 10px;
}

.notice {
  display: block;
  width: 100%;
  padding: 10px 20px;
  border: 1px solid var(--late-border);
  border-radius: 16px;
  background: var(--late-wash);
  color: var(--late);
  font-weight: 500;
}

.blank {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 56px 20px;
  text-align: center;
}

.blank > h2 {
  margin: 8px 0 0;
  font-size: 18px;
}

.blank > .icon {
  width: 56px;
  height: 56px;
  padding: 15px;
  overflow: visible;
  border-radius: 50%;
  background: var(--accent-wash);
  color: var(--accent);
}
