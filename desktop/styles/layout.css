.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 1400px;
  margin-inline: auto;
  padding: 20px 32px 40px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 60px;
}

header > div:first-child {
  flex: 1 1 240px;
}

.offline {
  position: sticky;
  top: 12px;
  z-index: 1;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 26px 16px 16px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
  background: var(--white);
}

.sidebar nav {
  flex: 1;
  margin-top: 12px;
}

.sidebar p {
  font-size: 13px;
  overflow-wrap: anywhere;
}

.sidebar .chips label {
  flex: 1 0 40%;
}

.shop {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 17px;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.shop img,
.initials {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  object-fit: contain;
}

.initials {
  display: grid;
  place-items: center;
  background: var(--accent);
  color: var(--white);
  font-weight: 700;
}

nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  color: var(--label);
  font-weight: 500;
  text-decoration: none;
}

nav a:hover {
  background: var(--pressed);
}

nav a[aria-current='page'] {
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 700;
}

.connection::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-inline-end: 8px;
  border-radius: 50%;
  background: currentColor;
}

.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.columns:empty {
  display: none;
}

.columns > * {
  flex: 1 1 280px;
  min-width: 0;
}

.columns > :is(.chart-time, .statement, .table) {
  flex: 2 1 572px;
}

.statement .toolbar + .toolbar {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

@media (width < 860px) {
  .shell {
    display: block;
  }

  main {
    padding-inline: 16px;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    height: auto;
  }

  .sidebar nav {
    display: flex;
    flex: 1 0 100%;
    flex-wrap: wrap;
    margin: 0;
  }

  .sidebar .chips label {
    flex: none;
  }
}
