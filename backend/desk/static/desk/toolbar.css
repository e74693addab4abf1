/* The search and the filters above a list of reports or rescue requests. */

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}

.toolbar form {
  display: flex;
  gap: 8px;
  margin-right: auto;
}

.toolbar input[type='search'] {
  width: 24rem;
  max-width: 60vw;
  padding: 0 12px;
  border: 1px solid var(--unknown);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

.toolbar details {
  position: relative;
}

.toolbar summary {
  line-height: 44px;
}

.toolbar summary span {
  color: var(--text-secondary);
  font-weight: 400;
}

.toolbar ul {
  position: absolute;
  right: 0;
  z-index: 20;
  min-width: 100%;
  margin: 4px 0;
  padding: 8px 0;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
}

.toolbar li {
  padding: 0;
  list-style: none;
}

.toolbar li a:any-link {
  display: block;
  padding: 0 16px;
  color: var(--text);
  line-height: 40px;
  text-decoration: none;
  white-space: nowrap;
}

.toolbar li a:is(:hover, [aria-current]) {
  color: var(--accent);
}
