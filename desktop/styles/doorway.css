.doorway {
  justify-content: center;
  max-width: 1040px;
  min-height: 100vh;
}

.doorway .shop {
  font-size: 22px;
}

.linking {
  display: flex;
  flex-wrap: wrap;
  padding: 0;
  overflow: hidden;
  border-radius: 24px;
  font-size: 17px;
}

.linking > div {
  display: grid;
  flex: 3 1 360px;
  align-content: center;
  gap: 10px;
  padding: 48px;
}

.linking h1 {
  font-size: 30px;
}

.linking ol {
  display: grid;
  gap: 16px;
  margin-top: 24px;
  counter-reset: step;
}

.linking li {
  display: flex;
  align-items: center;
  gap: 14px;
  counter-increment: step;
}

.linking li::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-content: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 700;
}

.linking figure {
  display: grid;
  flex: 1 0 auto;
  place-content: center;
  gap: 14px;
  padding: 48px 40px 32px;
  background: var(--ink);
  color: var(--faint);
  font-size: 14px;
  text-align: center;
}

.code {
  width: 287px;
  height: 287px;
  border-radius: 16px;
  background: var(--white);
}

progress {
  width: min(420px, 100%);
  height: 24px;
  margin: 12px 0;
  accent-color: var(--accent);
}
