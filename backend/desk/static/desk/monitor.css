/* The rescue monitor below the header. */

#monitor {
  position: sticky;
  top: 0;
  z-index: 30;
  flex-shrink: 0;
}

#monitor p {
  margin: 0;
}

#monitor-failure {
  padding: 12px 24px;
  background: var(--warning);
  color: var(--on-accent);
  font-size: 1.125rem;
}

/* The same height with and without an alarm, so that no button moves under the pointer. */
#monitor-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  min-height: 52px;
  padding: 0 24px;
  border-bottom: 1px solid var(--border);
  background: var(--background);
  color: var(--text-secondary);
}

#monitor-bar:has(#monitor-alarm:not([hidden])) {
  background: var(--danger);
  color: var(--text);
}

#monitor-alarm a {
  color: inherit;
  font-size: 1.375rem;
  font-weight: 600;
}

#monitor-sound {
  margin-left: auto;
  padding: 9px 14px;
  border: 0;
  border-radius: 8px;
  background: var(--warning);
  color: var(--on-accent);
  font: 600 0.9375rem var(--font-family-primary);
  cursor: pointer;
}
