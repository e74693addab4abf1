/* Tables, forms, buttons and badges of every desk page. */

td,
th,
.form-row,
.aligned label,
form .aligned div.readonly,
ul.messagelist li {
  font-size: 0.9375rem;
}

#changelist .results,
fieldset.module,
#changelist-filter,
.submit-row {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

fieldset.module,
#changelist-filter {
  overflow: hidden;
}

#changelist table tbody tr {
  background: none;
}

#changelist table tbody tr:is(:hover, .selected) {
  background: var(--surface-raised);
}

#changelist table tbody :is(td, th) {
  padding: 12px 10px;
  vertical-align: middle;
}

#changelist table tbody tr:last-child :is(td, th),
.form-row:last-child,
#changelist .paginator {
  border: 0;
  background: none;
}

#changelist table thead th {
  white-space: normal;
  border-top: 0;
  font-size: 0.75rem;
  letter-spacing: 0.06em;
}

#changelist #toolbar {
  padding: 0;
  border: 0;
  background: none;
}

#changelist #toolbar label {
  position: absolute;
  opacity: 0;
  pointer-events: none;
}

.aligned .datetime label {
  display: inline-block;
  width: 3rem;
  min-width: 0;
  padding: 0;
  font-weight: 400;
}

#toolbar #searchbar {
  height: 24px;
  margin-left: 0;
  padding: 6px 10px;
  font-size: 0.9375rem;
}

.form-row {
  padding: 14px 16px;
}

.help,
form div.help,
.timezonewarning {
  font-size: 0.8125rem;
}

input,
textarea,
select,
.vTextField,
#toolbar #searchbar {
  border-radius: 8px;
}

:is(input:not([type='submit']), textarea, select) {
  border-color: color-mix(in srgb, var(--text-secondary) 55%, var(--background));
}

.button,
input[type='submit'],
.submit-row :is(input, a.deletelink, a.closelink),
#toolbar form input[type='submit'],
.object-tools a:any-link {
  border-radius: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

#toolbar form input[type='submit'] {
  padding: 9px 16px;
  background: var(--surface-raised);
}

.object-tools a:any-link,
.object-tools a.addlink {
  padding: 8px 16px;
  background-image: none;
}

input.default[type='submit'],
.login .submit-row input {
  background: var(--accent);
  color: var(--on-accent);
}

.login .submit-row {
  border: 0;
}

.login .form-row {
  padding: 4px 0;
}

.login .submit-row input {
  width: 100%;
  height: 44px;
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

::placeholder {
  color: var(--text-secondary);
}

.thumbnail {
  max-width: 160px;
  border-radius: 8px;
}
