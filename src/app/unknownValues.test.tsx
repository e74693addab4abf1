import { screen } from '@testing-library/react-native';

import { createEvent } from '../../dev/testing/factories';
import { getTones } from '../../dev/testing/phoneQueries';
import { renderApp } from '../../dev/testing/renderApp';
import { getReports, sendRescue, submitReport } from '../../dev/testing/submissionActions';

/** An enum value that only a newer server has. */
const FUTURE_VALUE = 'future' as never;

function createFutureHazard() {
  return createEvent({ type: FUTURE_VALUE, isHazard: true, startKm: 12, description: 'Landslide' });
}

describe('an event of an unknown type', () => {
  it('is listed with its description', async () => {
    await renderApp({ route: 'Events', data: { events: [createFutureHazard()] } });

    expect(screen.getByText('Landslide')).toBeOnTheScreen();
  });

  it('warns when it is pushed as a hazard', async () => {
    const app = await renderApp();
    await app.drive({ fromKm: 10.96, toKm: 11 });

    await app.runAction(() => app.server.publishEvent(createFutureHazard()));

    expect(getTones(app)).toEqual(['hazard']);
  });
});

describe('a report with an unknown status', () => {
  it('survives a restart', async () => {
    const app = await renderApp({ route: 'MyReports' });
    const id = await submitReport(app);
    await app.runAction(() => app.server.setReportStatus(id, FUTURE_VALUE));

    await app.restart();

    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
  });

  it('takes the status once the app knows it', async () => {
    const app = await renderApp();
    const id = await submitReport(app);
    await app.runAction(() => app.server.setReportStatus(id, FUTURE_VALUE));
    app.server.data.reports[0]!.status = 'in_progress';

    await app.restart();

    expect(getReports(app)).toMatchObject([{ status: 'in_progress' }]);
  });
});

it('stops saying that help is on the way after an unknown rescue status', async () => {
  const app = await renderApp({ route: 'Rescue' });
  const id = await sendRescue(app);
  await app.runAction(() => app.server.setRescueStatus(id, 'dispatched'));

  await app.runAction(() => app.server.setRescueStatus(id, FUTURE_VALUE));

  expect(screen.getByRole('heading', { name: 'Status unknown' })).toBeOnTheScreen();
});
