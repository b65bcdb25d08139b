button,
.button,
input {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--white);
  color: var(--ink);
  font: inherit;
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

button:hover,
.button:hover,
.chips label:hover span {
  background: var(--pressed);
}

button:disabled {
  opacity: 0.5;
  pointer-events: none;
}

button.primary,
.chips label input:checked + span {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--white);
}

button.primary:hover {
  background: var(--accent-pressed);
}

input::placeholder {
  color: var(--muted);
}

input[aria-invalid='true'] {
  border-color: var(--bad);
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 10px 16px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips label {
  position: relative;
}

.chips input {
  position: absolute;
  width: 100%;
  height: 100%;
  min-height: 0;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.chips span {
  display: grid;
  place-items: center;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--white);
  font-size: 14px;
  font-weight: 500;
}

.dates,
.dates label {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--label);
  font-size: 14px;
}

.dates {
  flex-wrap: wrap;
}

.search {
  position: relative;
  display: flex;
  flex: 0 1 340px;
  align-items: center;
  color: var(--muted);
}

.search .icon {
  position: absolute;
  inset-inline-start: 14px;
}

.search input {
  width: 100%;
  padding-inline-start: 42px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--white);
}

.tabs a {
  min-height: 36px;
  border-radius: 9px;
}

dialog {
  width: 842px;
  padding: 0 16px 16px;
  border: 0;
  border-radius: 24px;
  color: inherit;
}

dialog::backdrop {
  background: rgb(15 23 42 / 55%);
}

.dialog-head {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 0 12px;
  background: var(--white);
}

.dialog-head h2 {
  flex: 1;
  padding-inline-start: 8px;
  overflow-wrap: anywhere;
}

dialog :is(iframe, img) {
  display: block;
  width: 100%;
  border: 0;
  border-top: 1px solid var(--border);
}

dialog iframe {
  height: calc(100vh - 140px);
}

.photos {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.thumbnail {
  padding: 0;
  overflow: hidden;
}

.thumbnail img {
  width: 160px;
  height: 200px;
  object-fit: cover;
}
