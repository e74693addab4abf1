import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { TEST_ROAD } from '../../../../dev/testing/testRoad';
import packageJson from '../../../../package.json';

describe('AboutScreen', () => {
  it('shows the version of package.json', async () => {
    await renderApp({ route: 'About' });

    expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
  });

  it("shows the road's attribution", async () => {
    await renderApp({ route: 'About' });

    expect(screen.getByText(TEST_ROAD.attribution)).toBeOnTheScreen();
  });

  it('says what the app sends, also without road data', async () => {
    await renderApp({
      route: 'About',
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
    });

    expect(screen.getByText(/only in a rescue request/)).toBeOnTheScreen();
  });

  it("leads to each licence's text", async () => {
    const app = await renderApp({ route: 'About' });

    await app.press('Licences');
    await app.press('Barlow');

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
