/* The search, filters, table and page count of every list. */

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

.toolbar summary span {
  color: var(--text-secondary);
  font-weight: 400;
}

.toolbar form ~ .menu ul {
  right: 0;
}

#changelist .actions {
  gap: 8px;
  padding: 0 0 12px;
  background: none;
}

#changelist:not(:has(.action-select)) :is(.actions, .action-checkbox, .action-checkbox-column) {
  display: none;
}

#changelist .actions span {
  font-size: 0.875rem;
}

#changelist:not(:has(.action-select:checked)) .actions .action {
  color: var(--text-secondary);
}

#changelist .results {
  border-radius: 16px;
  background: var(--surface);
}

#changelist .results tr {
  background: none;
}

#changelist .results tbody tr:is(:hover, .selected) {
  background: var(--surface-raised);
}

#changelist .results tbody :is(td, th) {
  padding: 12px 10px;
  vertical-align: middle;
}

#changelist .results tbody tr:last-child :is(td, th) {
  border: 0;
}

#changelist .results thead th {
  padding-block: 4px;
  border-top: 0;
  font-size: 0.75rem;
  letter-spacing: 0.06em;
}

#changelist .results :is(.field-show_km_range, .field-show_times, .field-show_source) {
  white-space: nowrap;
}

#changelist .sortpriority {
  display: none;
}

#changelist .paginator {
  border: 0;
  background: none;
}

/* Save stays in view on a list of inputs. */
#changelist .paginator:has([name='_save']) {
  position: sticky;
  bottom: 0;
  background: var(--background);
}

/* A fixed size, so that a new frame moves no button. */
.thumbnail {
  display: block;
  width: 160px;
  height: 90px;
  border-radius: 8px;
  object-fit: cover;
}
