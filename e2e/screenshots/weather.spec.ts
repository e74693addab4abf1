import { test } from './harness';
import { testNetworkStates } from './networkStates';

testNetworkStates('weather', 'Weather');

test('weather', async ({ app, page }) => {
  await app.open({ route: 'Weather' });
  await page.getByRole('radio').nth(1).click();
  await app.capture('weather');
});

test('weather below zero', async ({ app }) => {
  app.server.data.forecasts = app.server.data.forecasts.map(forecast => ({
    ...forecast,
    icon: 'thunderstorm',
    minC: -18,
    maxC: -10,
    rainPct: 100,
    windKmh: 110,
  }));
  await app.open({ route: 'Weather' });
  await app.capture('weather-below-zero');
});

test('weather with a failing server', async ({ app }) => {
  app.server.setFault({ type: 'refuse', status: 503 }, '/forecasts');
  await app.open({ route: 'Weather' });
  await app.capture('weather-server-failure');
});

test('weather empty', async ({ app }) => {
  app.server.data.forecasts = [];
  await app.open({ route: 'Weather' });
  await app.capture('weather-empty');
});
