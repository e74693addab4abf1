import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

const DISCLOSURE = /collects location data .* even when the app is closed or not in use/;
const permissions = { backgroundLocation: 'denied' } as const;

it.each([
  ['Home', /Background location is off/],
  ['Settings', 'Allow all the time'],
] as const)('precedes the request for background location on %s', async (route, name) => {
  const app = await renderApp({ route: route === 'Home' ? undefined : route, permissions });

  await app.press(screen.getByRole('button', { name }));

  expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
  expect(app.fakes.permissions.requestedNames).toEqual([]);
});

it.each([
  ['Continue', ['backgroundLocation']],
  ['Not now', []],
])('closes on "%s" and requests %j', async (answer, expectedNames) => {
  const app = await renderApp({ route: 'Settings', permissions });
  await app.press('Allow all the time');

  await app.press(answer);

  expect(screen.queryByText(DISCLOSURE)).not.toBeOnTheScreen();
  expect(app.fakes.permissions.requestedNames).toEqual(expectedNames);
});

it('has the same text as the second onboarding card', async () => {
  const app = await renderApp({ settings: { hasCompletedOnboarding: false }, permissions });

  await app.press('Continue');

  expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
});
