/* The rescue monitor below the header. */

#monitor {
  position: sticky;
  top: 0;
  z-index: 30;
  flex-shrink: 0;
}

#monitor p {
  margin: 0;
  padding: 12px 24px;
}

#monitor-alarm {
  background: var(--danger);
  font-size: 1.25rem;
  font-weight: 600;
}

#monitor-alarm a {
  display: block;
  color: var(--text);
}

#monitor-failure {
  background: var(--warning);
  color: var(--on-accent);
  font-size: 1.125rem;
}

#monitor #monitor-summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  padding-block: 4px;
  border-bottom: 1px solid var(--border);
  background: var(--background);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

#monitor-time::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--success);
}

#monitor:has(#monitor-failure:not([hidden])) #monitor-time::before {
  background: var(--warning);
}

#monitor-sound {
  padding: 6px 14px;
  border: 0;
  border-radius: 8px;
  background: var(--warning);
  color: var(--on-accent);
  font: 600 0.875rem var(--font-family-primary);
  cursor: pointer;
}
