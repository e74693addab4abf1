/* The alarm bar, the results of actions and their confirmation. */

/* The same height in every state, so that no button moves under the pointer. */
#monitor {
  position: sticky;
  top: 0;
  z-index: 30;
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 24px;
  min-height: 52px;
  line-height: 24px;
  padding: 0 24px;
  border-block: 1px solid var(--border);
  background: var(--surface);
  color: var(--text-secondary);
}

#monitor:has(.is-alarm) {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--text);
}

body.is-outdated #monitor {
  border-color: var(--warning);
  background: var(--warning);
  color: var(--on-accent);
}

#monitor p {
  margin: 0;
  padding: 0;
}

#monitor a {
  color: inherit;
}

#monitor-alarm {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 20px;
}

#monitor #monitor-alarm:not(:has(a)) {
  margin-right: -24px;
}

#monitor-alarm a {
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}

#monitor-alarm a:hover {
  text-decoration: underline;
}

#monitor-alarm .is-alarm {
  font-size: 1.125rem;
}

#monitor-failure a {
  font-weight: 600;
  text-decoration: underline;
}

#monitor #monitor-time {
  margin-left: auto;
  font-size: 0.875rem;
  white-space: nowrap;
}

#monitor-sound {
  order: 1;
  padding: 9px 14px;
  border: 1px solid var(--on-accent);
  border-radius: 8px;
  background: var(--warning);
  color: var(--on-accent);
  font: 600 0.9375rem var(--font-family-primary);
  white-space: nowrap;
  cursor: pointer;
}

/* While the refresh fails, nothing on the page may say that all is well. */
.is-outdated [data-shown-if='current'],
body:not(.is-outdated) [data-shown-if='outdated'] {
  display: none;
}

.is-outdated .badge--success {
  color: var(--text-secondary);
}

#toasts {
  position: fixed;
  bottom: 24px;
  left: 50%;
  z-index: 40;
  margin: 0;
  padding: 0;
  translate: -50%;
  pointer-events: none;
}

#toasts li {
  margin-top: 8px;
  padding: 14px 20px;
  border: 1px solid var(--success);
  border-radius: 12px;
  background: var(--surface-raised);
  box-shadow: 0 8px 24px var(--background);
  font-size: 1rem;
  list-style: none;
}

#toasts .error {
  border-color: var(--warning);
  background: var(--warning);
  color: var(--on-accent);
  font-weight: 600;
}

#confirmation {
  width: 26rem;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
}

#confirmation::backdrop {
  background: color-mix(in srgb, var(--background) 70%, transparent);
}

#confirmation h2 {
  margin: 0 0 16px;
  font-size: 1.25rem;
}

#confirmation-selection {
  margin: 0 0 16px;
  font-size: 1rem;
}

#confirmation-selection:empty {
  display: none;
}

.dialog-buttons {
  display: flex;
  justify-content: end;
  gap: 12px;
  margin-top: 24px;
}
