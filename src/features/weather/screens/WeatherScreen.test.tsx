import { screen } from '@testing-library/react-native';

import { createForecast } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { TEST_ROAD } from '../../../../dev/testing/testRoad';
import type { Forecast } from '../../../shared/api/types';
import { DAY_MS, MINUTE_MS } from '../../../shared/constants/units';

function renderWeather(forecasts: Forecast[]): Promise<RenderedApp> {
  return renderApp({ route: 'Weather', data: { forecasts } });
}

function getWeekdays(): unknown[] {
  return screen.queryAllByText(/day$/).map(element => element.children[0]);
}

function createDays(...days: number[]): Forecast[] {
  return days.map(day => createForecast({ date: `2026-05-${day}` }));
}

describe("at the road's midnight", () => {
  async function renderAt2351(): Promise<RenderedApp> {
    jest.setSystemTime(Date.parse('2026-05-12T23:51:00+02:00'));
    const app = await renderWeather(createDays(12, 13, 14));
    app.server.data.forecasts = createDays(13, 14, 15);
    return app;
  }

  it('loads the new third day', async () => {
    const app = await renderAt2351();

    await app.skipTime(10 * MINUTE_MS);

    expect(getWeekdays()).toEqual(['Thursday', 'Friday']);
  });

  it('loads the new third day after a restart', async () => {
    const app = await renderAt2351();

    await app.restart({ afterMs: 10 * MINUTE_MS });

    expect(getWeekdays()).toEqual(['Thursday', 'Friday']);
  });
});

describe('WeatherScreen', () => {
  it("takes today from the road's time zone, not the phone's", async () => {
    jest.setSystemTime(Date.parse('2026-05-12T11:00:00Z'));
    const road = { ...TEST_ROAD, timeZone: 'Pacific/Kiritimati' };

    await renderApp({ route: 'Weather', data: { road, forecasts: createDays(13, 14, 15) } });

    expect(screen.getByText('Today · Wed 13 May')).toBeOnTheScreen();
  });

  it('recovers by itself after a 503', async () => {
    const app = await renderApp({
      route: 'Weather',
      beforeLaunch: ({ server }) => server.setFault({ type: 'refuse', status: 503 }, '/forecasts'),
    });
    app.server.clearFaults();

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByText('Today · Tue 12 May')).toBeOnTheScreen();
  });

  it("shows today's condition, temperatures, rain and wind", async () => {
    await renderWeather([
      createForecast({ icon: 'showers', minC: 4, maxC: 12, rainPct: 70, windKmh: 22 }),
    ]);

    for (const text of ['Today · Tue 12 May', 'Showers', '12° / 4°', '70%', '22 km/h']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the two days after today, in order', async () => {
    const dates = ['2026-05-15', '2026-05-14', '2026-05-13', '2026-05-12'];

    await renderWeather(dates.map(date => createForecast({ date })));

    expect(getWeekdays()).toEqual(['Wednesday', 'Thursday']);
  });

  it('shows the province of the chosen tab', async () => {
    const app = await renderWeather([
      createForecast(),
      createForecast({ province: 'Lowland', icon: 'fog' }),
    ]);

    await app.press(screen.getByRole('radio', { name: 'Lowland' }));

    expect(screen.getByText('Fog')).toBeOnTheScreen();
  });

  it('writes a temperature that rounds to zero without a sign', async () => {
    await renderWeather([createForecast({ minC: -3.6, maxC: -0.3 })]);

    expect(screen.getByText('0° / -4°')).toBeOnTheScreen();
  });

  it('leaves out a cached day that has passed', async () => {
    const app = await renderApp({ route: 'Weather' });
    await app.setOnline(false);

    await app.restart({ afterMs: DAY_MS });

    expect(screen.getByText('Today · Wed 13 May')).toBeOnTheScreen();
    expect(getWeekdays()).toEqual(['Thursday']);
  });

  it('says so when every cached day has passed', async () => {
    const app = await renderApp({ route: 'Weather' });
    await app.setOnline(false);

    await app.restart({ afterMs: 7 * DAY_MS });

    expect(screen.getByText('No current forecast')).toBeOnTheScreen();
  });
});
