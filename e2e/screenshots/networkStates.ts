import type { InitialRoute } from '../../dev/testing/initialState';
import { test } from './harness';

/** Declares the tests that capture `<name>-loading`, `<name>-failed` and `<name>-offline`. */
export function testNetworkStates(name: string, route: InitialRoute): void {
  test(`${name} loading`, async ({ app }) => {
    app.server.setFault({ type: 'no_answer' });
    await app.open({ route });
    await app.capture(`${name}-loading`);
  });

  test(`${name} failed`, async ({ app }) => {
    await app.open({ route, isOnline: false });
    await app.capture(`${name}-failed`);
  });

  test(`${name} offline`, async ({ app }) => {
    await app.open({ route });
    await app.setOnline(false);
    await app.capture(`${name}-offline`);
  });
}
