/* The lists and detail pages of reports and rescue requests. */

.value {
  font-size: 1rem;
  font-weight: 600;
}

.caption {
  display: block;
  margin-top: 4px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.caption--warning {
  color: var(--warning);
}

.field-show_age,
.field-show_status {
  white-space: nowrap;
}

.field-show_excerpt,
.field-text .readonly {
  overflow-wrap: anywhere;
}

td.field-show_excerpt,
td.field-show_location {
  min-width: 11rem;
}

#changelist table tbody tr:has(.badge--alarm) {
  background: color-mix(in srgb, var(--danger) 14%, transparent);
  box-shadow: inset 4px 0 var(--danger);
}

.status-buttons,
.photos {
  display: flex;
  gap: 6px;
}

@media (width < 1400px) {
  .status-buttons {
    flex-wrap: wrap;
  }
}

.status-buttons button {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface-raised);
  color: var(--text);
  font: 600 0.9375rem var(--font-family-primary);
  white-space: nowrap;
  cursor: pointer;
}

.status-buttons button:first-child:not(:only-child) {
  background: var(--accent);
  color: var(--on-accent);
}

.status-buttons button:hover {
  filter: brightness(1.2);
}

.status-buttons button:active {
  filter: brightness(0.85);
}

.photos img {
  width: 44px;
  height: 44px;
  border-radius: 8px;
  object-fit: cover;
}

.change-form .photos {
  flex-wrap: wrap;
  gap: 12px;
}

.change-form .photos img {
  width: auto;
  max-width: 100%;
  height: 200px;
}

.submissions .aligned label {
  color: var(--text-secondary);
}

form .aligned .history {
  margin: 0;
  padding: 0;
  line-height: 1.7;
  list-style: none;
}

.history time {
  margin-right: 16px;
  color: var(--text-secondary);
}

.empty-state {
  padding: 64px 24px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-secondary);
  text-align: center;
}

.empty-state strong {
  display: block;
  margin-bottom: 8px;
  color: var(--text);
  font-size: 1.25rem;
}
