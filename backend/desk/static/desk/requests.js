/* global AbortSignal */
const REQUEST_TIMEOUT_MS = 8000;

export class SignedOutError extends Error {}

export async function fetchOrThrow(url, options = {}) {
  const response = await fetch(url, {
    ...options,
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // The desk redirects these requests only to the sign-in page.
  if (response.type === 'opaqueredirect') {
    throw new SignedOutError(`${url} needs a session`);
  }
  if (!response.ok) {
    throw new Error(`${url} replied with status ${response.status}`);
  }
  return response;
}

/** Signing in again, in another tab, replaces the token that this page was rendered with. */
export function renewCsrfToken(form) {
  const token = document.cookie.match(/(?:^|; )csrftoken=([^;]+)/)?.[1];
  if (token && form.elements.csrfmiddlewaretoken) {
    form.elements.csrfmiddlewaretoken.value = token;
  }
}
