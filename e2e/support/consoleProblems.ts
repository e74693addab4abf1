import type { Page } from '@playwright/test';

/** Messages that a phone never logs, because they come from the browser or its renderer. */
const BROWSER_ONLY_MESSAGES = [/^Failed to load resource/];

/** Returns an array that receives each console warning, console error and uncaught exception. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !BROWSER_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  page.on('response', response => {
    if (response.request().resourceType() === 'script' && response.status() >= 400) {
      problems.push(`Cannot load ${response.url()}: HTTP status ${response.status()}`);
    }
  });
  return problems;
}
