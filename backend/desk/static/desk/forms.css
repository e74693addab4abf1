/* Django's forms, the sign-in form among them. */

td,
th,
.form-row,
.aligned label,
form .aligned div.readonly,
ul.messagelist li {
  font-size: 0.9375rem;
}

.help,
form div.help,
form div.help ul li,
.datetimeshortcuts,
.timezonewarning {
  font-size: 0.8125rem;
}

input,
textarea,
select,
.vTextField {
  border-radius: 8px;
}

:is(input:not([type='submit']), textarea, select) {
  border-color: color-mix(in srgb, var(--text-secondary) 55%, var(--background));
}

::placeholder {
  color: var(--text-secondary);
}

fieldset.module,
.submit-row {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

fieldset.module {
  overflow: hidden;
}

fieldset.module h2 {
  padding: 14px 16px 0;
  border: 0;
  font-size: 1rem;
  font-weight: 600;
}

.form-row {
  padding: 10px 16px;
}

.form-row:last-child {
  border: 0;
}

.form-row .flex-container {
  align-items: baseline;
}

.form-row .checkbox-row {
  align-items: center;
}

.form-row ul.errorlist {
  background: none;
}

.aligned .datetime label {
  display: inline;
  font-weight: 400;
}

.datetime .datetimeshortcuts {
  margin-right: 24px;
}

/* Save stays in view on a long form. */
.change-form .submit-row {
  position: sticky;
  bottom: 0;
}

.login .form-row {
  padding: 4px 0;
}

.login .submit-row {
  border: 0;
}

.login .submit-row input {
  width: 100%;
  height: 44px;
  background: var(--accent);
  color: var(--on-accent);
}
