import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createCamera, createServiceArea } from '../../dev/testing/factories';
import type { InitialRoute } from '../../dev/testing/initialState';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import type { TestPhoneOptions } from '../../dev/testing/testPhone';
import { HOUR_MS } from '../shared/constants/units';

interface ScreenCase {
  name: string;
  route: InitialRoute;
  /** A text that shows only with data. */
  content: string;
  refreshedPath: string;
}

const SCREENS: ScreenCase[] = [
  { name: 'Cameras', route: 'Cameras', content: 'River Bridge', refreshedPath: '/cameras' },
  {
    name: 'Camera',
    route: { name: 'Camera', params: { cameraId: 'camera' } },
    content: 'River Bridge',
    refreshedPath: '/cameras',
  },
  {
    name: 'ServiceAreas',
    route: 'ServiceAreas',
    content: 'Pine Grove',
    refreshedPath: '/feed/version',
  },
  {
    name: 'ServiceArea',
    route: { name: 'ServiceArea', params: { serviceAreaId: 'area' } },
    content: 'Pine Grove',
    refreshedPath: '/feed/version',
  },
  { name: 'Weather', route: 'Weather', content: 'Sunny', refreshedPath: '/forecasts' },
];

describe.each(SCREENS)('the $name screen', ({ route, content, refreshedPath }) => {
  function renderScreen(beforeLaunch?: TestPhoneOptions['beforeLaunch']): Promise<RenderedApp> {
    const data = {
      cameras: [createCamera({ id: 'camera' })],
      serviceAreas: [createServiceArea({ id: 'area' })],
    };
    return renderApp({ route, data, beforeLaunch });
  }

  it('shows a skeleton during the first load', async () => {
    await renderScreen(({ server }) => server.setFault({ type: 'no_answer' }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a failed first load with "Try again"', async () => {
    const app = await renderScreen(({ server }) => server.setFault({ type: 'unreachable' }));
    app.server.clearFaults();

    await app.press('Try again');

    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  it('shows no age while its data is live', async () => {
    await renderScreen();

    expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen();
  });

  it('shows the cached data and its age after an offline restart', async () => {
    const app = await renderScreen();
    await app.setOnline(false);

    await app.restart({ afterMs: 24 * HOUR_MS });

    expect(screen.getByText(content)).toBeOnTheScreen();
    expect(screen.getByText('Last updated 12 May, 08:00')).toBeOnTheScreen();
  });

  it('refreshes when pulled down', async () => {
    const app = await renderScreen();
    const requestCount = app.server.getRequests(refreshedPath).length;

    await app.runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(app.server.getRequests(refreshedPath)).toHaveLength(requestCount + 1);
  });
});
