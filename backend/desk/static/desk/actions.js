/* global FormData */
// Buttons with `data-action` act without leaving the page, so that the alarm keeps running.
import { fetchOrThrow, renewCsrfToken } from './requests.js';

const TOAST_DURATION_MS = { success: 5000, error: 15_000 };

const failureText = document.getElementById('monitor').dataset.actionFailureText;
const dialog = document.getElementById('confirmation');
const toasts = document.getElementById('toasts');

// The rows and forms with an action in progress, which ignore a second click.
const busyElements = new Set();

export function connectActions({ onSent }) {
  document.addEventListener('submit', async event => {
    const button = event.submitter;
    if (!button || !('action' in button.dataset)) {
      return;
    }
    event.preventDefault();
    const element = button.closest('tr, form');
    if (busyElements.has(element)) {
      return;
    }
    busyElements.add(element);
    await runAction(event.target, button);
    await onSent();
    busyElements.delete(element);
  });

  document.getElementById('select-all')?.addEventListener('change', event => {
    for (const checkbox of document.getElementsByName('selected')) {
      checkbox.checked = event.target.checked;
    }
  });
}

async function runAction(form, button) {
  // Read before the dialog opens: a refresh can replace the button and the selection meanwhile.
  const url = button.formAction;
  renewCsrfToken(form);
  const body = new FormData(form);

  if (button.dataset.confirmation) {
    const answers = await askConfirmation(button.dataset);
    if (!answers) {
      return;
    }
    answers.forEach((value, name) => body.append(name, value));
  }

  try {
    const headers = { Accept: 'application/json' };
    const response = await fetchOrThrow(url, { method: 'POST', headers, body });
    const { messages } = await response.json();
    showToasts(messages);
    if (messages.every(({ level }) => level === 'success')) {
      form.reset();
    }
  } catch (error) {
    console.error('Desk action failed', error);
    showToasts([{ level: 'error', text: failureText }]);
  }
}

/** Resolves to the dialog's fields, or to null if the user went back. */
function askConfirmation({ confirmation, listsSelection, offersClearing }) {
  const form = dialog.querySelector('form');
  const isClearingHidden = offersClearing === undefined;
  form.reset();
  form.elements.clear_warning.disabled = isClearingHidden;
  document.getElementById('confirmation-clearing').hidden = isClearingHidden;
  document.getElementById('confirmation-question').textContent = confirmation;
  document.getElementById('confirmation-selection').textContent =
    listsSelection === undefined ? '' : formatSelection();
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => resolve(dialog.returnValue === 'confirm' ? new FormData(form) : null);
  });
}

/** "Select all" also selects the rows outside the viewport, such as one that has just arrived. */
function formatSelection() {
  const checkboxes = [...document.querySelectorAll('input[name="selected"]:checked')];
  return checkboxes.map(checkbox => `#${checkbox.dataset.number}`).join(', ');
}

function showToasts(messages) {
  toasts.replaceChildren();
  for (const { level, text } of messages) {
    const toast = Object.assign(document.createElement('li'), { className: level });
    toast.textContent = text;
    toasts.append(toast);
    setTimeout(() => toast.remove(), TOAST_DURATION_MS[level]);
  }
}
