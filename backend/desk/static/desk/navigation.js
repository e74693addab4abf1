// The browser's error page and the sign-in page have no alarm, and lose what was typed.
// So a link or form leaves this page only after the server has answered.
import { renewCsrfToken } from './requests.js';

/** `checkServer` resolves to whether the server answers and the session is valid. */
export function guardNavigation(checkServer) {
  let checkedForm = null;

  document.addEventListener('click', async event => {
    const link = event.target.closest('a[href]');
    if (!link || !isPageChange(event, link)) {
      return;
    }
    event.preventDefault();
    if (await checkServer()) {
      window.location.assign(link.getAttribute('href'));
    }
  });

  document.addEventListener('submit', async event => {
    const form = event.target;
    if (event.defaultPrevented || form.method === 'dialog' || form === checkedForm) {
      return;
    }
    event.preventDefault();
    if (await checkServer()) {
      renewCsrfToken(form);
      checkedForm = form;
      form.requestSubmit(event.submitter);
      checkedForm = null;
    }
  });
}

function isPageChange(event, link) {
  const href = link.getAttribute('href');
  const opensElsewhere =
    event.ctrlKey || event.metaKey || event.shiftKey || link.hasAttribute('target');
  const isDeskPage = new URL(href, window.location.href).origin === window.location.origin;
  return isDeskPage && !href.startsWith('#') && !opensElsewhere && !event.defaultPrevented;
}
