/* The buttons, badges and menus of every desk page. */

.button,
input[type='submit'],
.submit-row :is(input, a.deletelink, a.closelink),
.object-tools a:any-link {
  border-radius: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.object-tools a:any-link,
.object-tools a.addlink {
  padding: 8px 16px;
  background-image: none;
}

input.default[type='submit'] {
  background: var(--accent);
  color: var(--on-accent);
}

.action {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--text);
  font: 600 0.9375rem var(--font-family-primary);
  white-space: nowrap;
  cursor: pointer;
}

.action--primary {
  background: var(--accent);
  color: var(--on-accent);
}

.action:hover {
  filter: brightness(1.2);
}

.action:active {
  filter: brightness(0.85);
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  margin-right: 4px;
  accent-color: var(--accent);
}

.badge {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: color-mix(in srgb, currentcolor 14%, transparent);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge--success {
  color: var(--success);
}

.badge--warning {
  color: var(--warning);
}

.badge--danger {
  color: var(--error);
}

.badge--info {
  color: var(--accent);
}

.badge--muted {
  color: var(--text-secondary);
}

.badge--alarm {
  background: var(--danger);
  color: var(--text);
}

.menu {
  position: relative;
}

.menu summary {
  line-height: 44px;
  list-style: none;
  cursor: pointer;
}

.menu summary::after {
  content: '';
  display: inline-block;
  margin: 0 0 3px 8px;
  padding: 3px;
  border: solid;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

/* Above the alarm bar, for the header's menu. */
.menu ul {
  position: absolute;
  z-index: 35;
  min-width: 100%;
  margin: 4px 0;
  padding: 8px 0;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
}

.menu li {
  padding: 0 16px;
  list-style: none;
}

.menu li a:any-link {
  display: block;
  color: var(--text);
  line-height: 40px;
  text-decoration: none;
  white-space: nowrap;
}

.menu li a:is(:hover, [aria-current]) {
  color: var(--accent);
}
