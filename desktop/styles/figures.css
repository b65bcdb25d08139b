.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.figures > div {
  position: relative;
  display: grid;
  flex: 1;
  align-content: space-between;
}

.figures dt {
  color: var(--muted);
  font-size: 14px;
  overflow-wrap: anywhere;
}

.figures dd {
  font-size: 28px;
  font-weight: 700;
  white-space: nowrap;
}

/* The dark card. */
.figures > :first-child {
  --muted: var(--faint);
  --good: var(--good-bright);
  --bad-deep: var(--bad-bright);
  --late: var(--late-bright);
  border-color: var(--ink);
  background: var(--ink);
  color: var(--white);
}

.figures > div:has(a:hover) {
  border-color: var(--accent);
}

.facts div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 9px 0;
  border-top: 1px solid var(--border);
}

.facts dt {
  flex: none;
  color: var(--muted);
}

.facts dd {
  font-weight: 500;
  overflow-wrap: anywhere;
}

.bar {
  display: block;
  background: var(--accent-light);
}

.bar.good {
  background: var(--good);
}

.bar.bad {
  background: var(--bad);
}

.bar.late {
  background: var(--accent);
}

.ranks {
  display: grid;
  gap: 10px;
  font-size: 14px;
}

.ranks li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 3px 16px;
}

.ranks bdi {
  justify-self: start;
  color: var(--label);
  overflow-wrap: anywhere;
}

.track {
  grid-column: 1 / -1;
  background: var(--pressed);
}

.track,
.track .bar,
.legend .bar {
  min-width: 8px;
  height: 8px;
  border-radius: 4px;
}

.legend,
.ticks {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 4px 0;
  color: var(--muted);
  font-size: 13px;
}

.ticks.centred {
  justify-content: space-around;
}

.legend > span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.legend > :first-child {
  flex: 1;
}

.plot {
  display: flex;
  height: 150px;
  border-block: 1px solid var(--border);
}

.plot > div {
  display: flex;
  flex: 1;
  align-items: end;
  justify-content: center;
}

.plot > div:hover {
  background: var(--pressed);
}

.plot .bar {
  width: min(38%, 40px);
  border-radius: 3px 3px 0 0;
}
