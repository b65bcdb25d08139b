.table {
  padding: 0;
  overflow-x: auto;
  scroll-margin-top: 16px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

caption {
  padding: 16px 20px 0;
  text-align: start;
}

th,
td {
  padding: 11px 12px;
  text-align: start;
  white-space: nowrap;
}

tr > :first-child {
  padding-inline-start: 20px;
}

tr > :last-child {
  padding-inline-end: 20px;
}

th {
  color: var(--muted);
  font-size: 13px;
  font-weight: 500;
}

td {
  border-top: 1px solid var(--border);
}

td:not(.wide, .end) {
  max-width: 320px;
  overflow: hidden;
  text-overflow: ellipsis;
}

.wide {
  width: 30%;
  min-width: 180px;
  white-space: normal;
  overflow-wrap: anywhere;
}

/* Units stand under units in Urdu too. */
.end {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

tbody tr {
  position: relative;
}

tbody tr:has(a:hover) {
  background: var(--ground);
}

td a {
  font-weight: 600;
}

/* One link takes the clicks of its whole row or card. */
td a,
.figures a {
  color: inherit;
  text-decoration: none;
}

td a::after,
.figures a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.void td {
  color: var(--muted);
}

.void :is(.wide, .end) {
  text-decoration: line-through;
}

tfoot {
  background: var(--ground);
  font-weight: 700;
}

.pager {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}

.pager span {
  flex: 1;
}
