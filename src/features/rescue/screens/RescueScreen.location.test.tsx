import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import {
  enterKmPost,
  openConfirmation,
  sendRequest,
} from '../../../../dev/testing/rescueFormActions';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  getTestRoadCoordinates,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import { MINUTE_MS } from '../../../shared/constants/units';

function selectRadio(app: RenderedApp, name: string | RegExp): Promise<void> {
  return app.press(screen.getByRole('radio', { name }));
}

describe('the direction', () => {
  it('follows tracking that starts after the form opened', async () => {
    const app = await renderApp({ route: 'Rescue' });

    await app.drive({ fromKm: 12.1, toKm: 12 });

    expect(screen.getByRole('radio', { name: 'To Eastfield' })).toBeChecked();
  });

  it('follows a turn', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await app.drive({ fromKm: 12.1, toKm: 12 });

    await app.drive({ fromKm: 12, toKm: 12.3 });

    expect(screen.getByRole('radio', { name: 'To Westport' })).toBeChecked();
  });

  it('stays as the driver chose it', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await selectRadio(app, 'To Westport');

    await app.drive({ fromKm: 12.1, toKm: 12 });

    expect(screen.getByRole('radio', { name: 'To Westport' })).toBeChecked();
  });

  it('is asked for in the confirmation while it is unknown', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await app.emitFix({ km: 12, speedKmh: 0 });
    await openConfirmation(app);

    await selectRadio(app, 'To Eastfield');
    await app.press('Send request');

    expect(app.server.data.rescues).toMatchObject([{ direction: 'E' }]);
  });

  it('is not asked for again once it is known', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await app.drive({ fromKm: 12.1, toKm: 12 });

    await openConfirmation(app);

    expect(screen.queryByText('Which way were you driving?')).not.toBeOnTheScreen();
  });
});

describe('in a tunnel', () => {
  async function renderWithoutGps(): Promise<RenderedApp> {
    const app = await renderApp({ route: 'Rescue' });
    await app.drive({ fromKm: 11.95, toKm: 12, speedKmh: 60 });
    await app.skipTime(2 * MINUTE_MS);
    return app;
  }

  it('the last known km is offered with its age', async () => {
    await renderWithoutGps();

    expect(screen.getByText(/· near km 12\.0$/)).toBeOnTheScreen();
    expect(screen.getByText('No GPS signal. Last position: 2 min ago')).toBeOnTheScreen();
  });

  it('the last known km is sent with an accuracy that covers the distance since', async () => {
    const app = await renderWithoutGps();
    await app.press('Use this one');

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ km: 12, direction: 'W', accuracyM: 2005 }]);
  });

  it('an earlier choice does not return in the next tunnel', async () => {
    const app = await renderWithoutGps();
    await app.press('Use this one');
    await app.emitFix({ km: 13, speedKmh: 0 });

    await app.skipTime(MINUTE_MS);

    expect(screen.getByText(/· km 13\.0$/)).toBeOnTheScreen();
  });

  it('the last known km is replaced by the next fix', async () => {
    const app = await renderWithoutGps();
    await app.press('Use this one');

    await app.emitFix({ km: 13, speedKmh: 0 });

    expect(screen.getByText(/· km 13\.0$/)).toBeOnTheScreen();
  });
});

describe('on a road with a branch', () => {
  function renderForkedRoad(): Promise<RenderedApp> {
    const data = { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() };
    return renderApp({ route: 'Rescue', data });
  }

  it('a GPS position on the branch is sent with it', async () => {
    const app = await renderForkedRoad();
    await app.emitFix({ branch: TEST_BRANCH, km: 7, speedKmh: 0 });

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ branch: TEST_BRANCH, km: 7 }]);
  });

  it.each([
    [null, 7, 'To Westport / Harbour'],
    [null, 20, 'To Westport'],
    [TEST_BRANCH, 7, 'To Harbour'],
  ])('the direction on line %s at km %i is "%s"', async (branch, km, name) => {
    const app = await renderForkedRoad();

    await app.emitFix({ branch, km, speedKmh: 0 });

    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it('a km that both lines have needs a choice', async () => {
    const app = await renderForkedRoad();

    await enterKmPost(app, '7');

    expect(screen.getByText('This km is on more than one road. Choose yours.')).toBeOnTheScreen();
  });

  it('a km on the chosen branch is sent with its coordinates there', async () => {
    const app = await renderForkedRoad();
    await enterKmPost(app, '7');
    await selectRadio(app, /^Harbour branch/);
    await app.press('Use this position');

    await sendRequest(app);

    const { lat } = getTestRoadCoordinates('W', 7, 0, TEST_BRANCH);
    expect(app.server.data.rescues).toMatchObject([{ branch: TEST_BRANCH, km: 7 }]);
    expect(app.server.data.rescues[0]?.lat).toBeCloseTo(lat, 4);
  });

  it('a km that one line has needs no choice', async () => {
    const app = await renderForkedRoad();
    await enterKmPost(app, 'km 20+500');

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ branch: null, km: 20.5 }]);
  });

  it('a section of the branch can be chosen', async () => {
    const app = await renderForkedRoad();
    await app.press('Enter position');
    await selectRadio(app, 'Between junctions');
    await app.press(/^Hotel – India/);

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ branch: TEST_BRANCH, km: 7.5 }]);
  });
});
