import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { submitReport } from '../../../../dev/testing/submissionActions';
import { HOUR_MS } from '../../../shared/constants/units';

async function openSheet(app: RenderedApp, buttonName: string): Promise<void> {
  await app.press(buttonName);
  await app.finishAnimations();
}

async function withdrawReport(app: RenderedApp): Promise<void> {
  await openSheet(app, 'Withdraw');
  await app.press('Withdraw report');
}

it('says where and when a report was made', async () => {
  const app = await renderApp({ route: 'MyReports' });

  await submitReport(app, { km: 16.9, direction: 'W' });

  expect(screen.getByText('km 16.9 · Towards Westport · today, 08:00')).toBeOnTheScreen();
});

it('expands a long text on request', async () => {
  const app = await renderApp({ route: 'MyReports' });
  const text = 'x'.repeat(241);
  await submitReport(app, { text });

  await app.press(/Show more$/);

  expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
});

it('shows a status that the desk sets', async () => {
  const app = await renderApp({ route: 'MyReports' });
  const id = await submitReport(app);

  await app.runAction(() => app.server.setReportStatus(id, 'in_progress'));

  expect(screen.getByRole('progressbar', { name: 'In progress' })).toBeOnTheScreen();
});

it('shows the age of the statuses after an offline restart', async () => {
  const app = await renderApp({ route: 'MyReports' });
  await submitReport(app);
  await app.setOnline(false);

  await app.restart({ afterMs: HOUR_MS });

  expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
});

it('pages through the photos of a report', async () => {
  const app = await renderApp({ route: 'MyReports' });
  await submitReport(app, { photoIds: ['first', 'second', 'third'] });
  await openSheet(app, 'View photo 2');

  await app.press('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});

it('replaces a refused report with its edited copy', async () => {
  const app = await renderApp({ route: 'MyReports' });
  app.server.setFault({ type: 'refuse', status: 400 }, '/reports');
  await submitReport(app, { km: 16.9, photoIds: ['first'] });
  app.server.clearFaults();
  await app.press('Edit and resend');
  await app.enterText('What did you see?', 'The corrected text.');

  await app.press('Send report');

  expect(screen.queryByText('Failed')).not.toBeOnTheScreen();
  expect(app.server.data.reports).toMatchObject([
    { km: 16.9, text: 'The corrected text.', photoUrls: [expect.any(String)] },
  ]);
});

describe('withdrawal', () => {
  it('withdraws a pending report', async () => {
    const app = await renderApp({ route: 'MyReports' });
    await submitReport(app);

    await withdrawReport(app);

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
    expect(app.server.data.reports).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('is not offered once the report is received', async () => {
    const app = await renderApp({ route: 'MyReports' });
    const id = await submitReport(app);

    await app.runAction(() => app.server.setReportStatus(id, 'received'));

    expect(screen.queryByRole('button', { name: 'Withdraw' })).not.toBeOnTheScreen();
  });

  it('shows the real status when the desk was first', async () => {
    const app = await renderApp({ route: 'MyReports' });
    const id = await submitReport(app);
    app.fakes.socket.setReachable(false);
    app.server.setReportStatus(id, 'received');

    await withdrawReport(app);

    expect(screen.getByText(/^Too late to withdraw/)).toBeOnTheScreen();
    expect(screen.getByText('Received')).toBeOnTheScreen();
  });

  it('says that it failed while offline, and leaves the report pending', async () => {
    const app = await renderApp({ route: 'MyReports' });
    await submitReport(app);
    await app.setOnline(false);

    await withdrawReport(app);

    expect(screen.getByText(/^Could not withdraw the report/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes the report from the phone only', async () => {
    const app = await renderApp({ route: 'MyReports' });
    await submitReport(app);
    await openSheet(app, 'Delete');

    await app.press('Delete report');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
    expect(app.server.data.reports).toMatchObject([{ status: 'pending' }]);
  });

  it('says that it cancels a report that was never uploaded', async () => {
    const app = await renderApp({ route: 'MyReports' });
    await app.setOnline(false);
    await submitReport(app);

    await openSheet(app, 'Delete');

    expect(screen.getByText('It has not been sent yet. Deleting it cancels it.')).toBeOnTheScreen();
  });

  it('says that the operator may have a copy once an upload was attempted', async () => {
    const app = await renderApp({ route: 'MyReports' });
    app.server.setFault({ type: 'lost_reply' });
    await submitReport(app);

    await openSheet(app, 'Delete');

    expect(screen.getByText(/the operator may already have a copy/)).toBeOnTheScreen();
  });
});

describe('photos that the server could not store', () => {
  async function renderDeferredPhotos(): Promise<RenderedApp> {
    const app = await renderApp({ route: 'MyReports', data: { canStorePhotos: false } });
    await submitReport(app, { subtype: 'obstacle', photoIds: ['first'] });
    return app;
  }

  it('are announced until they are sent', async () => {
    const app = await renderDeferredPhotos();
    expect(screen.getByText(/but not its photos yet/)).toBeOnTheScreen();
    app.server.data.canStorePhotos = true;

    await app.runAction(app.runtime.submissions.refreshReports);

    expect(screen.queryByText(/but not its photos yet/)).not.toBeOnTheScreen();
  });

  it('are named before a deletion', async () => {
    const app = await renderDeferredPhotos();

    await openSheet(app, 'Delete');

    expect(screen.getByText(/will never get its photos/)).toBeOnTheScreen();
  });
});
