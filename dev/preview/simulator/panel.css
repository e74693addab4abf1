.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 16px;
  width: 350px;
  max-height: 100%;
  padding: 20px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

.panel h1,
.panel header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  font: 20px 'Barlow-Bold';
}

.panel header {
  margin-bottom: 8px;
}

.panel h2 {
  color: var(--text-secondary);
  font: 12px 'Barlow-SemiBold';
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel small,
.panel header span,
.hint {
  color: var(--text-secondary);
  font: 13px 'Barlow-Regular';
  font-variant-numeric: tabular-nums;
}

.button-grid,
.button-row,
.permissions,
.panel footer {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.button-row,
.permissions {
  grid-template-columns: repeat(3, auto);
}

.button-row + .button-grid {
  margin-top: 6px;
}

.panel-button,
.panel select {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 36px;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--surface-raised);
  font-size: 13px;
  white-space: nowrap;
}

.panel-button .glyph {
  color: var(--accent);
}

.panel-button:hover {
  filter: brightness(1.2);
}

.panel-button:active {
  filter: brightness(0.9);
}

.panel-button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.panel-button[aria-pressed='true'] {
  background: rgb(34 211 255 / 14%);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--accent);
}

.panel-button.primary {
  grid-column: 1 / -1;
  height: 46px;
  background: var(--accent);
  color: var(--on-accent);
  font: 16px 'Barlow-Bold';
}

.panel-button.primary .glyph {
  color: inherit;
}

.speed {
  display: grid;
  grid-template-columns: 1fr 76px;
  align-items: center;
  margin-bottom: 8px;
  color: var(--text-secondary);
  text-align: right;
  accent-color: var(--accent);
}

.speed b {
  color: var(--text);
  font: 22px 'BarlowSemiCondensed-Bold';
}

.permissions {
  grid-template-columns: repeat(3, minmax(0, 1fr));
  font-size: 13px;
}

.permissions select {
  width: 100%;
  margin-top: 4px;
}

.activity {
  height: 92px;
  padding: 8px 10px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--background);
  font-size: 13px;
  line-height: 19px;
  list-style: none;
}

.activity time {
  margin-right: 8px;
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
}

.panel-toggle {
  display: none;
}

@media (max-width: 799px) {
  .panel {
    position: fixed;
    inset: auto 0 0;
    display: none;
    width: auto;
    max-height: 80%;
    border-radius: 24px 24px 0 0;
  }

  .panel.open {
    display: flex;
  }

  /* In the middle of the drawn status bar, where the app has no content. */
  .panel-toggle {
    position: fixed;
    top: 0;
    left: calc(50% - 32px);
    display: block;
    width: 64px;
    height: 26px;
    border-radius: 0 0 14px 14px;
    background: var(--surface-raised);
    color: var(--accent);
  }
}
